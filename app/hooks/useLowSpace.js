import { useEffect } from "react";
import { useSpaceStore } from "../context/AppContext";
import { useIsScreenActive } from "./useIsScreenActive";

/** Returns whether free space is under the minimum, measured when the screen becomes active. */
export function useLowSpace() {
  const isScreenActive = useIsScreenActive();
  const checkLowSpace = useSpaceStore((state) => state.checkLowSpace);

  useEffect(() => {
    if (isScreenActive) checkLowSpace();
  }, [isScreenActive, checkLowSpace]);

  return useSpaceStore((state) => state.isLowOnSpace);
}
