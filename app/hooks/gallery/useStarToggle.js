import { useState } from "react";
import { useMediaStore, useUsageStore } from "../../context/AppContext";
import { logError } from "../../utils/logError";
import { useSound } from "../useSound";

export function useStarToggle(item) {
  const setStarred = useMediaStore((state) => state.setStarred);
  const countEvent = useUsageStore((state) => state.countEvent);
  const playSound = useSound();
  const [hasFailed, setHasFailed] = useState(false);

  async function toggleStar() {
    const starred = !item.starred;
    setHasFailed(false);
    try {
      await setStarred([item.id], starred);
      if (!starred) return;
      playSound("star");
      countEvent("item_starred");
    } catch (error) {
      logError(error);
      setHasFailed(true);
    }
  }

  return { hasFailed, toggleStar, dismissFailure: () => setHasFailed(false) };
}
