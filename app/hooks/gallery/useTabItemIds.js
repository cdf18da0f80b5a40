import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useMediaStore, useStores } from "../../context/AppContext";
import { selectActiveIds, selectStarredIds } from "../../stores/mediaSelectors";

const TAB_SELECTORS = { all: selectActiveIds, stars: selectStarredIds };

/** Returns the ids that the Gallery's `tab` shows, newest first. */
export function useTabItemIds(tab) {
  return useMediaStore(TAB_SELECTORS[tab]);
}

/**
 * Returns the ids that `tab` had on mount, so that unstarring an item does not remove its page.
 * Once an item is added or removed, as by a cleanup, it returns null and goes back to the Gallery.
 */
export function useTabSnapshot(tab) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [initialState] = useState(useStores().media.getState);
  const isStale = useMediaStore(
    (state) => selectActiveIds(state) !== selectActiveIds(initialState),
  );

  useEffect(() => {
    if (isStale && isFocused) navigation.popTo("Gallery");
  }, [navigation, isStale, isFocused]);

  return isStale ? null : TAB_SELECTORS[tab](initialState);
}
