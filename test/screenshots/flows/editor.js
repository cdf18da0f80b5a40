import { EMPTY_RECIPE, MAX_STICKER_COUNT } from "../../../app/utils/editRecipe";
import { createSticker } from "../../../app/utils/stickerGeometry";
import { drag, getControls, tapControl, tapControls, updateScenario } from "../../e2e/support";
import {
  createPhotoMapper,
  drawThroughPoints,
  openEditor,
  storeDraft,
} from "../../e2e/support/editor";
import { openViewer } from "../../e2e/support/gallery";

const HEART_POINTS = [
  [0.76, 0.27],
  [0.7, 0.2],
  [0.63, 0.24],
  [0.66, 0.32],
  [0.76, 0.39],
  [0.77, 0.39],
  [0.87, 0.32],
  [0.89, 0.24],
  [0.82, 0.2],
  [0.76, 0.27],
];

const MAX_STICKERS = Array.from({ length: MAX_STICKER_COUNT }, (_, index) => ({
  ...createSticker("crown", index),
  scale: 0.16,
}));

export const audience = "child";

export const flows = [
  {
    name: "editing and saving a photo",
    scenario: { items: 1 },
    async run(page, inspectState) {
      await openEditor(page);
      await tapControl(page, "Sunny");
      await inspectState("filters");

      const getPoint = await createPhotoMapper(page);
      await tapControls(page, "Stickers", "Sunglasses");
      await drag(page, getPoint(0.5, 0.5), getPoint(0.63, 0.63));
      await tapControl(page, "Crown");
      await drag(page, getPoint(0.32, 0.3), getPoint(0.38, 0.13));
      await inspectState("stickers");

      await tapControl(page, "Draw");
      await drawThroughPoints(
        page,
        HEART_POINTS.map(([x, y]) => getPoint(x, y)),
      );
      await inspectState("draw");

      await tapControls(page, "Frames", "Rainbow");
      await inspectState("frames");

      await tapControl(page, "Cancel");
      await inspectState("discard");

      await updateScenario(page, { freeMb: 100 });
      await tapControls(page, "Keep going", "Save");
      await inspectState("low-space");

      await updateScenario(page, { freeMb: 1000, writes: "pending" });
      await tapControls(page, "Keep going", "Save");
      await inspectState("saving");

      await updateScenario(page, { writes: "failing" });
      await getControls(page, "Try again").waitFor();
      await inspectState("save-failed");
    },
  },
  {
    name: "opening a photo in the Editor",
    scenario: { items: 1, fileReads: "pending" },
    async run(page, inspectState) {
      await openViewer(page);
      await tapControl(page, "Edit");
      await inspectState("loading");

      await updateScenario(page, { fileReads: "failing" });
      await getControls(page, "Go back").waitFor();
      await inspectState("unreadable");

      await updateScenario(page, { fileReads: "normal" });
      await storeDraft(page, { ...EMPTY_RECIPE, stickers: MAX_STICKERS });
      await tapControls(page, "Go back", "Edit", "Stickers", "Crown");
      await inspectState("sticker-limit");
    },
  },
];
