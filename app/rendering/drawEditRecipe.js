import { ClipOp } from "@shopify/react-native-skia";
import { clipToVisiblePhoto, forEachClippedSticker } from "./culling";
import { drawPhoto } from "./drawPhoto";
import { drawShape } from "./drawShape";
import { drawSticker } from "./drawSticker";
import { drawStroke } from "./drawStroke";
import { createFrameShape } from "./frameCatalog";

/**
 * Draws `photo` with `recipe` from the origin to `size`. The screen, the tray thumbnails and the
 * saved file all use this function, so they cannot disagree.
 *
 * `isCullingEnabled` skips hidden pixels, and needs every sticker of `recipe` in `stickerImages`.
 * It is for large CPU surfaces: a GPU would have to apply its clip paths on every frame.
 */
export function drawEditRecipe(canvas, { photo, recipe, stickerImages, size, isCullingEnabled }) {
  canvas.save();
  canvas.clipRect({ x: 0, y: 0, width: size.width, height: size.height }, ClipOp.Intersect, false);

  canvas.save();
  if (isCullingEnabled) clipToVisiblePhoto(canvas, { recipe, size });
  drawPhoto(canvas, { photo, filterId: recipe.filterId, size });
  canvas.restore();

  drawShape(canvas, createFrameShape(recipe.frameId, size), { stickerImages, isCullingEnabled });

  for (const stroke of recipe.strokes) {
    drawStroke(canvas, { stroke, size });
  }

  const drawRecipeSticker = (sticker) => drawSticker(canvas, { sticker, stickerImages, size });
  if (isCullingEnabled) forEachClippedSticker(canvas, { recipe, size }, drawRecipeSticker);
  else recipe.stickers.forEach(drawRecipeSticker);

  canvas.restore();
}
