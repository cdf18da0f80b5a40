import { expect, openApp, tapControls, test } from "./support";
import { fillCells } from "./support/hunt";

test("a completed photo hunt adds its six photos and their collage to the gallery", async ({
  page,
}) => {
  await openApp(page);

  await tapControls(page, "Photo hunts", /^Outdoors/);
  await fillCells(page, ["Flower", "Tree", "Cloud", "Leaf", "Stone", "Grass"]);
  await page.getByText("You found them all!").waitFor();
  await tapControls(page, "Back", "Back", "Gallery");

  await expect(page.getByTestId("media-tile")).toHaveCount(7);
});
