import { tapControl } from "./controls";

/** From the Camera, opens the card of the hunt whose name starts with `huntName`. */
export async function openHunt(page, huntName) {
  await tapControl(page, "Photo hunts");
  await tapControl(page, new RegExp(`^${huntName}`));
}

/** From a hunt's card, takes a photo for each of `promptNames` and returns to the card. */
export async function fillCells(page, promptNames) {
  for (const promptName of promptNames) {
    await tapControl(page, promptName);
    await tapControl(page, "Take photo");
  }
}
