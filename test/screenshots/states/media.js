import { tapControl, updateScenario } from "../../e2e/support";
import { openParentArea } from "../../e2e/support/parentArea";
import { tapTiles } from "../../e2e/support/parentMedia";

const MANAGE = "Manage media";
const STORAGE = "Storage and cleanup";
const REMOVED = "Recently removed";

const GALLERY = { items: 60, removed: 14, settings: { cleanupAgeDays: 7 } };
const BURSTS = { items: 12, burst: 24 };
const LARGE_TEXT = { ...GALLERY, burst: 24, textScale: 2 };

const selectThree = (page) => tapTiles(page, 0, 1, 4);
const selectVideo = (page) => tapTiles(page, 2);
const failWrites = (page) => updateScenario(page, { writes: "failing", freeMb: 0 });

/** Each of `steps` is the name of a control to tap, or a function of the page. */
function createState(name, scenario, ...steps) {
  async function prepare(page) {
    await openParentArea(page);
    for (const step of steps)
      await (typeof step === "function" ? step(page) : tapControl(page, step));
  }
  return { name: `media-${name}`, scenario, audience: "parent", prepare };
}

export const states = [
  createState("callouts", {
    ...BURSTS,
    removed: 14,
    freeMb: 100,
    settings: { unseenCleanupCount: 14, parentTipsDismissed: true },
  }),
  createState("loading", { items: 1, reads: "slow" }, MANAGE),
  createState("load-failed", { items: 1, reads: "failing" }, MANAGE),

  createState("manage", GALLERY, MANAGE, selectThree),
  createState("manage-empty", {}, MANAGE),
  createState("manage-large-text", LARGE_TEXT, MANAGE),
  createState("manage-preview", GALLERY, MANAGE, selectVideo, "Preview"),
  createState("delete", GALLERY, MANAGE, selectThree, "Delete"),
  createState("delete-undo", BURSTS, MANAGE, selectThree, "Delete", "Delete 3 items"),
  createState(
    "delete-full-disk",
    GALLERY,
    MANAGE,
    selectThree,
    "Delete",
    failWrites,
    "Delete 3 items",
  ),

  createState("save-again", GALLERY, MANAGE, "Select all", "Save to Photos"),
  createState(
    "save-denied",
    { items: 4, photoLibraryPermission: "denied" },
    "Review",
    "Save to Photos",
  ),
  createState(
    "save-progress",
    { items: 40, librarySaves: "slow" },
    "Review",
    "Save to Photos",
    "Allow",
  ),
  createState("save-complete", { items: 20 }, "Review", "Save to Photos", "Allow"),
  createState(
    "save-failed",
    { items: 40, librarySaves: "intermittent" },
    "Review",
    "Save to Photos",
    "Allow",
  ),

  createState("bursts", BURSTS, "Tidy up"),
  createState("bursts-review", BURSTS, "Tidy up", "Keep one"),
  createState("bursts-empty", BURSTS, "Tidy up", "Keep one", /^Keep 1/),

  createState("storage", { items: 312, removed: 14 }, STORAGE),
  createState("storage-large-text", LARGE_TEXT, STORAGE),
  createState(
    "storage-warnings",
    {
      items: 420,
      removed: 14,
      freeMb: 100,
      settings: { budgetBytes: 250_000_000, countLimit: 300 },
    },
    STORAGE,
  ),
  createState("cleanup-schedule", GALLERY, STORAGE, "Weekly"),
  createState("cleanup-empty", { items: 4 }, STORAGE, "Run cleanup now"),
  createState("cleanup-preview", GALLERY, STORAGE, "Run cleanup now"),
  createState("cleanup-result", GALLERY, STORAGE, "Run cleanup now", /^Remove \d+ items/),

  createState("removed", GALLERY, REMOVED, selectThree),
  createState("removed-empty", {}, REMOVED),
  createState("removed-at-risk", GALLERY, REMOVED, selectThree, "Restore"),
  createState("removed-erase", GALLERY, REMOVED, "Select all", "Erase now"),
];
