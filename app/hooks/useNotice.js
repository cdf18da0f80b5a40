import { useEffect, useState } from "react";
import { useServices } from "../context/AppContext";

const NOTICE_DURATION_MS = 2000;

/** Holds the props of one `Notice` for a moment, and reads its text to a screen reader. */
export function useNotice() {
  const { system } = useServices();
  const [notice, showNotice] = useState(null);

  useEffect(() => {
    if (!notice) return;
    system.announce(notice.text);
    const timeoutId = setTimeout(() => showNotice(null), NOTICE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [system, notice]);

  return { notice, showNotice };
}
