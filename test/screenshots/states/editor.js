import { EMPTY_RECIPE, MAX_STICKER_COUNT } from "../../../app/utils/editRecipe";
import { createSticker } from "../../../app/utils/stickerGeometry";
import { drag, rotate, tapControl, updateScenario } from "../../e2e/support";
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

async function addStickers(page) {
  await openEditor(page);
  const getPoint = await createPhotoMapper(page);
  await tapControl(page, "Stickers");
  await tapControl(page, "Sunglasses");
  await drag(page, getPoint(0.5, 0.5), getPoint(0.63, 0.63));
  await tapControl(page, "Crown");
  await drag(page, getPoint(0.32, 0.3), getPoint(0.38, 0.13));
  await rotate(page, getPoint(0.63, 0.63), { degrees: 10, distance: 70 });
}

async function drawHeart(page) {
  await addStickers(page);
  const getPoint = await createPhotoMapper(page);
  await tapControl(page, "Draw");
  await drawThroughPoints(
    page,
    HEART_POINTS.map(([x, y]) => getPoint(x, y)),
  );
}

async function applyFilter(page) {
  await openEditor(page);
  await tapControl(page, "Sunny");
}

async function saveWithScenario(page, changes) {
  await applyFilter(page);
  await updateScenario(page, changes);
  await tapControl(page, "Save");
}

/** Opens the Editor while reading a file either never finishes or gives no bytes. */
async function openEditorWithFaultyRead(page, { isPending }) {
  await openViewer(page);
  await page.evaluate((isPending) => {
    Blob.prototype.arrayBuffer = async () =>
      isPending ? new Promise(() => {}) : new ArrayBuffer(0);
  }, isPending);
  await tapControl(page, "Edit");
}

const preparersByName = {
  filters: applyFilter,
  stickers: addStickers,
  draw: drawHeart,
  async frames(page) {
    await drawHeart(page);
    await tapControl(page, "Frames");
    await tapControl(page, "Rainbow");
  },
  async discard(page) {
    await applyFilter(page);
    await tapControl(page, "Cancel");
  },
  async "sticker-limit"(page) {
    const stickers = Array.from({ length: MAX_STICKER_COUNT }, (_, index) =>
      createSticker("crown", index),
    );
    await storeDraft(page, { ...EMPTY_RECIPE, stickers });
    await openEditor(page);
    await tapControl(page, "Stickers");
    await tapControl(page, "Crown");
  },
  loading: (page) => openEditorWithFaultyRead(page, { isPending: true }),
  unreadable: (page) => openEditorWithFaultyRead(page, { isPending: false }),
  saving: (page) => saveWithScenario(page, { writes: "slow" }),
  async "save-failed"(page) {
    await saveWithScenario(page, { writes: "failing" });
    await page.getByRole("dialog").waitFor();
  },
  "low-space": (page) => saveWithScenario(page, { freeMb: 100 }),
};

export const states = Object.entries(preparersByName).map(([name, prepare]) => ({
  name: `editor-${name}`,
  scenario: { items: 1 },
  audience: "child",
  prepare,
}));
