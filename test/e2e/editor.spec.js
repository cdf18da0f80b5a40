import sharp from "sharp";
import {
  drag,
  expect,
  getCenter,
  getControls,
  openApp,
  pinch,
  restFinger,
  rotate,
  tapControl,
  tapControls,
  test,
} from "./support";
import { createPhotoMapper, getEditorPhoto, openEditor } from "./support/editor";

// Each cell is the mean colour of about 10×10 pt of the photo.
const GRID_SIZE = { width: 30, height: 40 };

/** Saves the edit and resolves with its stored recipe. */
async function saveEdit(page) {
  await tapControl(page, "Save");
  await expect(page.getByTestId("editor-stage")).toHaveCount(0, { timeout: 45_000 });
  return page.evaluate(() => {
    const recipeKey = Object.keys(localStorage).find((key) => key.startsWith("recipe:"));
    return JSON.parse(localStorage.getItem(recipeKey));
  });
}

/** Resolves with the brightness of each cell, without the border, whose corners are rounded. */
function readGrid(imageBytes) {
  return sharp(imageBytes)
    .resize({ ...GRID_SIZE, fit: "fill" })
    .extract({ left: 1, top: 1, width: GRID_SIZE.width - 2, height: GRID_SIZE.height - 2 })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
}

function getMaxDifference(firstGrid, secondGrid) {
  return Math.max(...firstGrid.map((value, index) => Math.abs(value - secondGrid[index])));
}

test.use({ reducedMotion: "no-preference" });

test.beforeEach(async ({ page }) => {
  await openApp(page, { items: 1 });
  await openEditor(page);
});

test("a finger draws one stroke while another rests on the photo", async ({ page }) => {
  const getPoint = await createPhotoMapper(page);
  await tapControl(page, "Draw");

  const restingFinger = await restFinger(page, getPoint(0.9, 0.9));
  await drag(page, getPoint(0.2, 0.3), getPoint(0.8, 0.3));
  await restingFinger.release();

  const { strokes } = await saveEdit(page);
  expect(strokes).toHaveLength(1);
  const xValues = strokes[0].points.filter((_, index) => index % 2 === 0);
  const yValues = strokes[0].points.filter((_, index) => index % 2 === 1);
  expect([xValues[0], xValues.at(-1)]).toEqual([expect.closeTo(0.2), expect.closeTo(0.8)]);
  expect(yValues).toEqual(yValues.map(() => expect.closeTo(0.3)));
});

test("two fingers scale and rotate a sticker", async ({ page }) => {
  const center = await getCenter(getEditorPhoto(page));
  await tapControl(page, "Stickers");
  await tapControl(page, "Crown");

  await pinch(page, center, { fromDistance: 60, toDistance: 120 });
  await rotate(page, center, { degrees: 90 });

  const [sticker] = (await saveEdit(page)).stickers;
  expect(sticker.scale).toBeCloseTo(0.72, 1);
  expect(sticker.rotation).toBeCloseTo(Math.PI / 2, 1);
});

test("the saved file has each layer where the screen showed it", async ({ page }) => {
  const getPoint = await createPhotoMapper(page);
  const originalGrid = await readGrid(await getEditorPhoto(page).screenshot());

  await tapControls(page, "Ocean", "Frames", "Space", "Stickers", "Crown");
  await drag(page, getPoint(0.5, 0.5), getPoint(0.4, 0.3));
  await drag(page, await getCenter(getControls(page, "Make sticker bigger")), getPoint(0.5, 0.55));
  await tapControls(page, "Draw", "White");
  await drag(page, getPoint(0.1, 0.6), getPoint(0.8, 0.9));
  const screenGrid = await readGrid(await getEditorPhoto(page).screenshot());

  const { mediaId } = await saveEdit(page);
  const viewerImage = page.locator(`img[src$="media/${mediaId}.jpg"]`).first();
  const savedBytes = await viewerImage.evaluate(async ({ src }) => (await fetch(src)).bytes());
  const savedGrid = await readGrid(Buffer.from(savedBytes));

  expect(getMaxDifference(savedGrid, originalGrid)).toBeGreaterThan(120);
  expect(getMaxDifference(savedGrid, screenGrid)).toBeLessThan(20);
});
