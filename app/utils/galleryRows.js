import { startOfDay } from "date-fns/startOfDay";

/**
 * Lays out `items`, which are sorted newest first, as the rows of a list: for each local day a
 * `{ key, day }` heading, then `{ key, itemIds }` rows of up to `columnCount` items.
 */
export function createGalleryRows(items, columnCount) {
  const rows = [];
  let day = null;

  for (const item of items) {
    // ISO timestamps compare as strings, which avoids parsing a date for every item.
    if (day === null || item.createdAt < day) {
      day = startOfDay(item.createdAt).toISOString();
      rows.push({ key: day, day });
    }

    const { itemIds } = rows.at(-1);
    if (itemIds && itemIds.length < columnCount) itemIds.push(item.id);
    else rows.push({ key: item.id, itemIds: [item.id] });
  }
  return rows;
}
