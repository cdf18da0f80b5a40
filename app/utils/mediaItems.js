export function getItemIds(items) {
  return items.map((item) => item.id);
}

/** Returns true until the item has been saved to the photo library. */
export function isUnsaved(item) {
  return item.savedToLibraryAt === null;
}
