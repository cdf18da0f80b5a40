import { createSelector } from "reselect";
import { findItem } from "../storage/mediaShards";

// Every list is sorted newest first, by `createdAt`.

export function selectIsMediaReady(state) {
  return state.status === "ready";
}

/** Returns the item, active or removed, or null when `id` is null or unknown. */
export function selectItem(state, id) {
  return id ? findItem(state.shards, id) : null;
}

/** Returns null while the gallery is empty. */
export function selectNewestItem(state) {
  return selectItem(state, state.activeIds[0]);
}

export function selectActiveIds(state) {
  return state.activeIds;
}

export function selectStarredIds(state) {
  return state.starredIds;
}

function createItemsSelector(selectIds) {
  return createSelector([selectIds, (state) => state.shards], (ids, shards) =>
    ids.map((id) => findItem(shards, id)),
  );
}

export const selectActiveItems = createItemsSelector(selectActiveIds);

export const selectRemovedItems = createItemsSelector((state) => state.removedIds);
