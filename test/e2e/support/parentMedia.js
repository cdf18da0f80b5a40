import { tapControl } from "./controls";

/** Locates the tiles of Manage media or Recently removed, in the order of their first render. */
export function getSelectableTiles(page) {
  return page.getByRole("checkbox").and(page.getByTestId("media-tile"));
}

export async function tapTiles(page, ...indexes) {
  for (const index of indexes) await tapControl(page, getSelectableTiles(page).nth(index));
}
