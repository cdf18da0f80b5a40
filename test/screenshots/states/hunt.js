import { expect, getControls, tapControl, waitForCamera } from "../../e2e/support";
import { fillCells, openHunt } from "../../e2e/support/hunt";

export const states = [
  { name: "hunt-picker", prepare: (page) => tapControl(page, "Photo hunts") },
  { name: "hunt-card-empty", prepare: (page) => openHunt(page, "Funny faces") },
  {
    name: "hunt-card-started",
    scenario: { scene: "brushes" },
    async prepare(page) {
      await openHunt(page, "Colour hunt");
      await fillCells(page, ["Red", "Blue"]);
      await expect(getControls(page, "Blue, found")).toBeVisible();
    },
  },
  {
    name: "hunt-banner",
    scenario: { scene: "dandelion" },
    async prepare(page) {
      await openHunt(page, "Colour hunt");
      await tapControl(page, "Yellow");
      await waitForCamera(page);
    },
  },
  {
    name: "hunt-missed",
    scenario: { scene: "meadow" },
    async prepare(page) {
      await openHunt(page, "Colour hunt");
      await fillCells(page, ["Pink"]);
      await expect(page.getByText("Look again!")).toBeVisible();
    },
  },
  {
    name: "hunt-collage",
    async prepare(page) {
      await openHunt(page, "At home");
      await fillCells(page, ["Soft toy", "Sock", "Book", "Chair", "Shoe", "Ball"]);
      await getControls(page, "Play again").waitFor();
    },
  },
].map((state) => ({ audience: "child", ...state }));
