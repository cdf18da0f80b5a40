import { tapControls } from "./controls";

/** From a hunt's card, takes a photo for each of `promptNames` and returns to the card. */
export async function fillCells(page, promptNames) {
  for (const promptName of promptNames) await tapControls(page, promptName, "Take photo");
}
