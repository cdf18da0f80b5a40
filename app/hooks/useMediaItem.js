import { useMediaStore } from "../context/AppContext";
import { selectItem } from "../stores/mediaSelectors";

/** Subscribes to one item, so that a change to any other item causes no render. */
export function useMediaItem(itemId) {
  return useMediaStore((state) => selectItem(state, itemId));
}
