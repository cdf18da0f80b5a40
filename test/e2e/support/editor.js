import { expect } from "@playwright/test";
import { tapControl } from "./controls";
import { openViewer } from "./gallery";
import { startTouches } from "./touchscreen";

export const getEditorPhoto = (page) => page.getByRole("img", { name: "Your photo" });

/** Goes from the Camera to the Editor, and waits until its thumbnails show. */
export async function openEditor(page) {
  await openViewer(page);
  await tapControl(page, "Edit");
  await expect(page.getByRole("radio", { name: "Sunny" }).locator("img")).toBeVisible();
}

/** Resolves with `getPoint(x, y)`, which maps fractions of the photo to page coordinates. */
export async function createPhotoMapper(page) {
  const box = await getEditorPhoto(page).boundingBox();
  return (x, y) => ({ x: box.x + x * box.width, y: box.y + y * box.height });
}

export async function drawThroughPoints(page, [firstPoint, ...otherPoints]) {
  const touch = await startTouches(page, [firstPoint]);
  for (const point of otherPoints) await touch.moveTo([point]);
  await touch.release();
}

/** Stores `recipe` as the draft of the only item. It is too long for a scenario's URL. */
export function storeDraft(page, recipe) {
  return page.evaluate((recipe) => {
    const shardKey = Object.keys(localStorage).find((key) => key.startsWith("media:"));
    const [{ id }] = JSON.parse(localStorage.getItem(shardKey));
    localStorage.setItem(`editorDraft:${id}`, JSON.stringify({ sourceId: id, recipe }));
  }, recipe);
}
