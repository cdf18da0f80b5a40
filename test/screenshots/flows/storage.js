import { tapControl, tapControls, updateScenario } from "../../e2e/support";
import { openParentArea } from "../../e2e/support/parentArea";
import { tapTiles } from "../../e2e/support/parentMedia";

export const audience = "parent";

export const flows = [
  {
    name: "a cleanup and Recently removed",
    scenario: { items: 60, removed: 14, settings: { cleanupAgeDays: 7, budgetBytes: 250_000_000 } },
    async run(page, inspectState) {
      await openParentArea(page, "Storage and cleanup");
      await inspectState("settings");

      await tapControl(page, "Weekly");
      await inspectState("cleanup-schedule");

      await tapControl(page, "Done");
      await page.getByText("The next run").scrollIntoViewIfNeeded();
      await inspectState("cleanup-forecast");

      await tapControl(page, "Run cleanup now");
      await inspectState("cleanup-preview");

      await tapControl(page, /^Remove \d+ items/);
      await inspectState("cleanup-result");

      await tapControls(page, "Done", "Run cleanup now");
      await inspectState("cleanup-empty");

      await tapControls(page, "Done", "Recently removed");
      await tapTiles(page, 0, 1, 4);
      await inspectState("removed");

      await tapControl(page, "Restore");
      await inspectState("removed-at-risk");

      await tapControls(page, "Not now", "Select all", "Erase now");
      await inspectState("removed-erase");

      await tapControl(page, /^Erase \d+ items/);
      await inspectState("removed-empty");
    },
  },
  {
    name: "Storage on a full phone",
    scenario: {
      items: 420,
      removed: 14,
      freeMb: 100,
      settings: { budgetBytes: 250_000_000, countLimit: 300 },
    },
    async run(page, inspectState) {
      await openParentArea(page, "Storage and cleanup");
      await inspectState("warnings");

      await tapControls(page, "Erase now", "Erase 14 items");
      await inspectState("erased");

      await updateScenario(page, { writes: "failing" });
      await tapControl(page, "30 days");
      await inspectState("write-failed");
    },
  },
];
