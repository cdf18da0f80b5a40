import { findItem } from "../storage/mediaShards";
import { getItemIds, isActive, isRemoved } from "../utils/mediaItems";
import { compareNewestFirst } from "../utils/mediaOrder";

/** The records, and their ids in lists that are sorted newest first. */
export const EMPTY_MEDIA_INDEX = { shards: {}, activeIds: [], starredIds: [], removedIds: [] };

const isStarred = (item) => isActive(item) && item.starred;

/** Binary search for the index that `item` has, or would have, in `sortedIds`. */
function findSortedIndex(sortedIds, item, getItem) {
  let lowIndex = 0;
  let highIndex = sortedIds.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareNewestFirst(getItem(sortedIds[middleIndex]), item) < 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Inserts or removes one id without visiting every item: the path of a star and of a capture. */
function toggleId(sortedIds, id, getItem) {
  const index = findSortedIndex(sortedIds, getItem(id), getItem);
  const nextIds = sortedIds.slice();
  if (sortedIds[index] === id) nextIds.splice(index, 1);
  else nextIds.splice(index, 0, id);
  return nextIds;
}

function toggleIds(sortedIds, toggledIds, getItem) {
  const nextIds = new Set(sortedIds);
  for (const id of toggledIds) {
    if (nextIds.has(id)) nextIds.delete(id);
    else nextIds.add(id);
  }

  const hasInsertions = toggledIds.some((id) => nextIds.has(id));
  if (!hasInsertions) return [...nextIds];
  const sortedItems = [...nextIds].map(getItem).sort(compareNewestFirst);
  return getItemIds(sortedItems);
}

/** Returns the index for the new `shards`. A list whose members are unchanged keeps its identity. */
export function updateMediaIndex(index, shards, changedIds) {
  const getItem = (id) => findItem(shards, id) ?? findItem(index.shards, id);
  const changes = changedIds.map((id) => ({
    id,
    previousItem: findItem(index.shards, id),
    nextItem: findItem(shards, id),
  }));

  function updateIds(sortedIds, isMember) {
    const toggledIds = changes
      .filter(({ previousItem, nextItem }) => isMember(previousItem) !== isMember(nextItem))
      .map(({ id }) => id);
    if (toggledIds.length === 0) return sortedIds;
    if (toggledIds.length === 1) return toggleId(sortedIds, toggledIds[0], getItem);
    return toggleIds(sortedIds, toggledIds, getItem);
  }

  return {
    shards,
    activeIds: updateIds(index.activeIds, isActive),
    starredIds: updateIds(index.starredIds, isStarred),
    removedIds: updateIds(index.removedIds, isRemoved),
  };
}
