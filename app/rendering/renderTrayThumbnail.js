import { drawEditRecipe } from "./drawEditRecipe";
import { listRecipeStickerIds } from "./imageLoader";
import { renderJpegDataUri } from "./surface";

/** Resolves with a data URI of a square crop of `photo` with one filter, one frame or neither. */
export async function renderTrayThumbnail({ imageLoader, photo, filterId, frameId, edgePx }) {
  const recipe = { filterId, frameId, strokes: [], stickers: [] };
  const stickerImages = await imageLoader.loadStickerImages(listRecipeStickerIds(recipe));
  const size = { width: edgePx, height: edgePx };
  return renderJpegDataUri(size, (canvas) =>
    drawEditRecipe(canvas, { photo, recipe, stickerImages, size }),
  );
}
