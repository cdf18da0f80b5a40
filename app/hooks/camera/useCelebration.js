import { useTransientState } from "../useTransientState";

const CELEBRATION_DURATION_MS = 1800;

/**
 * Holds `{ item, isRepeatCapture }` for a moment after `celebrateItem(item)`. A capture that is stored
 * during the previous celebration is a repeat.
 */
export function useCelebration() {
  const [celebration, setCelebration] = useTransientState(CELEBRATION_DURATION_MS);

  function celebrateItem(item) {
    setCelebration((previous) => ({ item, isRepeatCapture: previous !== null }));
  }

  return { celebration, celebrateItem };
}
