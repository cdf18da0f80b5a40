import { tapControl, tapControls, updateScenario } from "../../e2e/support";
import { openTile } from "../../e2e/support/gallery";

export const audience = "child";

export const flows = [
  {
    name: "an empty gallery",
    scenario: { removed: 1, reads: "pending" },
    async run(page, inspectState) {
      await tapControl(page, "Gallery");
      await inspectState("loading");

      await updateScenario(page, { reads: "failing" });
      await inspectState("load-failed");

      await updateScenario(page, { reads: "normal" });
      await tapControl(page, "Try again");
      await inspectState("empty");
    },
  },
  {
    name: "a gallery with one broken photo",
    scenario: { items: 1 },
    async run(page, inspectState) {
      await tapControls(page, "Gallery", "Stars");
      await inspectState("stars-empty");

      await tapControl(page, "All");
      await openTile(page, 0);
      await page.getByTestId("media-page").locator("img").last().dispatchEvent("error");
      await inspectState("viewer-unreadable");
    },
  },
  {
    name: "a full gallery",
    scenario: { items: 24 },
    async run(page, inspectState) {
      await tapControls(page, "Gallery", "Stars");
      await inspectState("stars");

      await tapControl(page, "All");
      await inspectState("all");

      await openTile(page, 3);
      await inspectState("viewer-photo");

      await updateScenario(page, { writes: "failing" });
      await tapControl(page, "Star");
      await page.getByRole("dialog").waitFor();
      await inspectState("star-failed");

      await updateScenario(page, { writes: "normal" });
      await tapControl(page, "Try again");
      await inspectState("viewer-starred");

      await tapControl(page, "Back");
      await openTile(page, 2);
      await inspectState("viewer-video");

      await tapControls(page, "Back", "Slideshow");
      await inspectState("slideshow");
    },
  },
];
