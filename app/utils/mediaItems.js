export function getItemIds(items) {
  return items.map((item) => item.id);
}

/** Returns whether `item`, which can be null, is in the gallery and not in Recently removed. */
export function isActive(item) {
  return item?.deletedAt === null;
}

/** Returns whether `item`, which can be null, is in Recently removed. */
export function isRemoved(item) {
  return item !== null && !isActive(item);
}

/** Returns true until the item has been saved to the photo library. */
export function isUnsaved(item) {
  return item.savedToLibraryAt === null;
}
