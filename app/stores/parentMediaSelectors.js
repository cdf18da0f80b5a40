import { createSelector } from "reselect";
import { findBursts } from "../utils/bursts";
import { getItemIds, isUnsaved } from "../utils/mediaItems";
import { measureStorageUsage } from "../utils/storageUsage";
import { selectActiveItems, selectRemovedItems } from "./mediaSelectors";

// Selectors of the media store for the parent area. Each visits every item, so no child's screen
// subscribes to one.

export const selectStorageUsage = createSelector([selectActiveItems], measureStorageUsage);

export const selectBursts = createSelector([selectActiveItems], findBursts);

export const selectUnsavedIds = createSelector([selectActiveItems], (items) =>
  getItemIds(items.filter(isUnsaved)),
);

export const selectUnsavedStarredIds = createSelector([selectActiveItems], (items) =>
  getItemIds(items.filter((item) => item.starred && isUnsaved(item))),
);

/** Sorted by `deletedAt`, latest first. */
export const selectRecentlyRemovedIds = createSelector([selectRemovedItems], (items) =>
  getItemIds(
    [...items].sort((first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt)),
  ),
);
