import { copyColorProfile } from "../utils/jpegColorProfile";
import { drawPhoto } from "./drawPhoto";
import { drawShape } from "./drawShape";
import { createFrameShape, listFrameStickerIds } from "./frameCatalog";
import { createRectPath, createVerticalGradient } from "./frames/geometry";
import { createTape } from "./frames/motifs";
import { runWithImageLoader } from "./imageLoader";
import { renderJpegBytes } from "./surface";

const PIXELS_PER_UNIT = 18;
const PAGE_SIZE = { width: 100, height: 150 };
const PHOTO_SIZE = { width: 33, height: 33 };
const CARD_MARGIN = 1.5;

// `x` and `y` are the centre of a photo.
const CELLS = [
  { x: 31, y: 33, rotationDeg: -3, tapeColor: "#FF7A85" },
  { x: 69, y: 34, rotationDeg: 2.5, tapeColor: "#4FD9A0" },
  { x: 31, y: 71.5, rotationDeg: 2, tapeColor: "#58C4FF" },
  { x: 69, y: 72.5, rotationDeg: -2.5, tapeColor: "#FFC13D" },
  { x: 31, y: 110, rotationDeg: -2, tapeColor: "#FF8FC7" },
  { x: 69, y: 111, rotationDeg: 3, tapeColor: "#A08BFF" },
];

const PAGE = {
  path: createRectPath({ x: 0, y: 0, ...PAGE_SIZE }),
  fill: createVerticalGradient(["#FFF1C9", "#FFDDEB", "#D5E9FF"], 0, PAGE_SIZE.height),
};

const CARD_PATH = createRectPath({
  x: -CARD_MARGIN,
  y: -CARD_MARGIN,
  width: PHOTO_SIZE.width + 2 * CARD_MARGIN,
  height: PHOTO_SIZE.height + 2 * CARD_MARGIN,
  radius: 1.2,
});

const CARD = {
  children: [
    { path: CARD_PATH, y: 0.5, fill: "#3A246622", stroke: "#3A246611", strokeWidth: 0.6 },
    { path: CARD_PATH, fill: "#FFFFFF" },
  ],
};

function drawCell(canvas, photo, { x, y, rotationDeg, tapeColor }) {
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(rotationDeg, 0, 0);
  canvas.translate(-PHOTO_SIZE.width / 2, -PHOTO_SIZE.height / 2);
  drawShape(canvas, CARD);
  drawPhoto(canvas, { photo, size: PHOTO_SIZE });
  drawShape(canvas, { ...createTape(tapeColor), x: PHOTO_SIZE.width / 2, y: -1, scale: 0.5 });
  canvas.restore();
}

/** Resolves with the JPEG bytes of six photos taped to a page, inside the frame `frameId`. */
export async function renderCollage({ files, photoUris, frameId }) {
  if (photoUris.length !== CELLS.length) {
    throw new Error(`renderCollage: expected ${CELLS.length} photoUris, found ${photoUris.length}`);
  }

  const sizePx = {
    width: PAGE_SIZE.width * PIXELS_PER_UNIT,
    height: PAGE_SIZE.height * PIXELS_PER_UNIT,
  };
  let firstPhotoBytes;
  const jpegBytes = await renderJpegBytes(sizePx, async (canvas) => {
    canvas.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
    drawShape(canvas, PAGE);
    // Each photo is disposed before the next loads: six decoded 12 MP photos need 290 MB.
    for (const [index, uri] of photoUris.entries()) {
      const bytes = await files.readBytes(uri);
      firstPhotoBytes ??= bytes;
      await runWithImageLoader(files, async (imageLoader) => {
        drawCell(canvas, await imageLoader.decodePhoto(uri, bytes), CELLS[index]);
      });
    }
    await runWithImageLoader(files, async (imageLoader) => {
      const stickerImages = await imageLoader.loadStickerImages(listFrameStickerIds(frameId));
      drawShape(canvas, createFrameShape(frameId, PAGE_SIZE), { stickerImages });
    });
  });
  // The photos come from one phone, so they share a profile.
  return copyColorProfile(firstPhotoBytes, jpegBytes);
}
