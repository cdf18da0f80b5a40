import { useState } from "react";
import { useServices, useSpaceStore } from "../../context/AppContext";
import { logError } from "../../utils/logError";

/** Returns `runWrite(write)`, which awaits the async function `write`, and the last write's status. */
export function useMediaWrite() {
  const { haptics } = useServices();
  const checkLowSpace = useSpaceStore((state) => state.checkLowSpace);
  const [status, setStatus] = useState("idle");

  async function runWrite(write) {
    setStatus("writing");
    try {
      await write();
      setStatus("idle");
    } catch (error) {
      logError(error);
      haptics.playWarning();
      setStatus("failed");
    }
    // Erasing frees space, and a failed write can be the first sign of a full disk.
    await checkLowSpace();
  }

  return { runWrite, isWriting: status === "writing", hasFailed: status === "failed" };
}
