import { useState } from "react";
import { useMediaStore, useStores } from "../../context/AppContext";
import { selectActiveIds, selectStarredIds } from "../../stores/mediaSelectors";

const TAB_SELECTORS = { all: selectActiveIds, stars: selectStarredIds };

/** Returns the ids that the Gallery's `tab` shows, newest first. */
export function useTabItemIds(tab) {
  return useMediaStore(TAB_SELECTORS[tab]);
}

/** Returns the ids that `tab` had on mount, so that unstarring an item does not remove its page. */
export function useInitialTabItemIds(tab) {
  const { media } = useStores();
  const [itemIds] = useState(() => TAB_SELECTORS[tab](media.getState()));
  return itemIds;
}
