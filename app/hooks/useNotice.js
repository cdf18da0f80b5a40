import { useEffect } from "react";
import { useServices } from "../context/AppContext";
import { useTransientState } from "./useTransientState";

/** Holds the props of one `Notice` for `durationMs`, and reads its text to a screen reader. */
export function useNotice(durationMs = 2000) {
  const { system } = useServices();
  const [notice, showNotice] = useTransientState(durationMs);

  useEffect(() => {
    if (notice) system.announce(notice.text);
  }, [system, notice]);

  return { notice, showNotice };
}
