import { expect, openApp, tapControl, test } from "./support";
import { fillCells, openHunt } from "./support/hunt";

test("a completed photo hunt adds its six photos and their collage to the gallery", async ({
  page,
}) => {
  await openApp(page);

  await openHunt(page, "Outdoors");
  await fillCells(page, ["Flower", "Tree", "Cloud", "Leaf", "Stone", "Grass"]);
  await page.getByText("You found them all!").waitFor();
  await tapControl(page, "Back");
  await tapControl(page, "Back");
  await tapControl(page, "Gallery");

  await expect(page.getByTestId("media-tile")).toHaveCount(7);
});
