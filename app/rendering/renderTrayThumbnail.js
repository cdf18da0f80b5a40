import { drawEditRecipe } from "./drawEditRecipe";
import { listRecipeStickerIds } from "./imageLoader";
import { renderJpegDataUri } from "./surface";

/** Resolves with a data URI of `photo`, cropped to `size`, with one filter, one frame or neither. */
export async function renderTrayThumbnail({ imageLoader, photo, filterId, frameId, size }) {
  const recipe = { filterId, frameId, strokes: [], stickers: [] };
  const stickerImages = await imageLoader.loadStickerImages(listRecipeStickerIds(recipe));
  return renderJpegDataUri(size, (canvas) =>
    drawEditRecipe(canvas, { photo, recipe, stickerImages, size }),
  );
}
