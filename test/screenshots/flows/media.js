import { getControls, pressBack, tapControl, tapControls, updateScenario } from "../../e2e/support";
import { openParentArea } from "../../e2e/support/parentArea";
import { tapTiles } from "../../e2e/support/parentMedia";

export const audience = "parent";

export const flows = [
  {
    name: "Manage media without items",
    scenario: { removed: 1, reads: "pending" },
    async run(page, inspectState) {
      await openParentArea(page, "Manage media");
      await inspectState("loading");

      await updateScenario(page, { reads: "failing" });
      await inspectState("load-failed");

      await updateScenario(page, { reads: "normal" });
      await tapControl(page, "Try again");
      await inspectState("manage-empty");
    },
  },
  {
    name: "saving and deleting items",
    scenario: { items: 40, librarySaves: "pending" },
    async run(page, inspectState) {
      await openParentArea(page, "Review", "Save to Photos", "Don’t Allow");
      await inspectState("save-denied");

      await pressBack(page);
      await updateScenario(page, { photoLibraryPermission: "granted" });
      await tapControl(page, "Save to Photos");
      await inspectState("save-progress");

      await updateScenario(page, { librarySaves: "intermittent" });
      await getControls(page, "Retry").waitFor();
      await inspectState("save-failed");

      await updateScenario(page, { librarySaves: "normal" });
      await tapControl(page, "Retry");
      await inspectState("save-complete");

      await tapControls(page, "Done", "All");
      await tapTiles(page, 0, 1, 2);
      await inspectState("manage");

      await tapControl(page, "Preview");
      await inspectState("manage-preview");

      await tapControls(page, "Close", "Save to Photos");
      await inspectState("save-again");

      await tapControls(page, "Cancel", "Delete");
      await inspectState("delete");

      await updateScenario(page, { writes: "failing", freeMb: 0 });
      await tapControl(page, "Delete 3 items");
      await inspectState("delete-full-disk");

      await updateScenario(page, { writes: "normal" });
      await tapControl(page, "Delete 3 items");
      await inspectState("delete-undo");
    },
  },
  {
    name: "reviewing a burst",
    scenario: {
      items: 12,
      burst: 24,
      removed: 14,
      freeMb: 100,
      settings: { unseenCleanupCount: 14, parentTipsDismissed: true },
    },
    async run(page, inspectState) {
      await openParentArea(page);
      await inspectState("callouts");

      await tapControl(page, "Tidy up");
      await inspectState("bursts");

      await tapControl(page, "Keep one");
      await inspectState("bursts-review");

      await tapControl(page, /^Keep 1/);
      await inspectState("bursts-empty");
    },
  },
];
