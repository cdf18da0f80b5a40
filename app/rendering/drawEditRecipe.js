import { ClipOp } from "@shopify/react-native-skia";
import { drawPhoto } from "./drawPhoto";
import { drawShape } from "./drawShape";
import { drawSticker } from "./drawSticker";
import { drawStroke } from "./drawStroke";
import { createFrameShape } from "./frameCatalog";

/**
 * Draws `photo` with `recipe` from the origin to `size`. The screen, the tray thumbnails and the
 * saved file all use this function, so they cannot disagree.
 */
export function drawEditRecipe(canvas, { photo, recipe, stickerImages, size }) {
  canvas.save();
  canvas.clipRect({ x: 0, y: 0, width: size.width, height: size.height }, ClipOp.Intersect, false);
  drawPhoto(canvas, { photo, filterId: recipe.filterId, size });
  drawShape(canvas, createFrameShape(recipe.frameId, size), stickerImages);
  recipe.strokes.forEach((stroke) => drawStroke(canvas, { stroke, size }));
  recipe.stickers.forEach((sticker) => drawSticker(canvas, { sticker, stickerImages, size }));
  canvas.restore();
}
