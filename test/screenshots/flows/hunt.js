import { createSeedId } from "../../../dev/seed/createSeedId";
import {
  getControls,
  tapControl,
  tapControls,
  updateScenario,
  waitForCamera,
} from "../../e2e/support";
import { fillCells } from "../../e2e/support/hunt";

// The seeded item at index 2 is a video.
const [red, yellow, blue, purple] = [4, 5, 3, 7].map(createSeedId);
const STARTED_CARD = { itemIdsByPromptId: { red, blue, yellow, purple }, collageId: null };

export const audience = "child";

export const flows = [
  {
    name: "a colour hunt",
    scenario: { items: 8, scene: "meadow", records: { photoHunts: { colors: STARTED_CARD } } },
    async run(page, inspectState) {
      await updateScenario(page, { recordReads: "failing" });
      await tapControl(page, "Photo hunts");
      await inspectState("load-failed");

      await updateScenario(page, { recordReads: "normal" });
      await tapControl(page, "Try again");
      await inspectState("picker");

      await tapControl(page, /^Funny faces/);
      await inspectState("card-empty");

      await tapControls(page, "Back", /^Colour hunt/);
      await inspectState("card-started");

      await tapControl(page, "Pink");
      await waitForCamera(page);
      await inspectState("banner");

      await tapControl(page, "Take photo");
      await page.getByText("Look again!").waitFor();
      await inspectState("missed");

      await tapControl(page, "Take photo");
      await fillCells(page, ["Green"]);
      await getControls(page, "Play again").waitFor();
      await inspectState("collage");
    },
  },
];
