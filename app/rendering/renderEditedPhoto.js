import { copyColorProfile } from "../utils/jpegColorProfile";
import { drawEditRecipe } from "./drawEditRecipe";
import { listRecipeStickerIds, runWithImageLoader } from "./imageLoader";
import { getCappedSize, renderJpegBytes } from "./surface";

const MAX_EDGE_PX = 3000;

/**
 * Resolves with the JPEG bytes of the photo at `sourceUri` with `recipe` applied. The result is
 * upright, because Skia's decoder applies the EXIF orientation.
 */
export function renderEditedPhoto({ files, sourceUri, recipe }) {
  return runWithImageLoader(files, async (imageLoader) => {
    const [photo, stickerImages] = await Promise.all([
      imageLoader.loadPhoto(sourceUri),
      imageLoader.loadStickerImages(listRecipeStickerIds(recipe)),
    ]);
    const size = getCappedSize(photo, MAX_EDGE_PX);
    const jpegBytes = await renderJpegBytes(size, (canvas) =>
      drawEditRecipe(canvas, { photo, recipe, stickerImages, size, isCullingEnabled: true }),
    );
    // On a phone the surface has no colour space, so its pixels keep the source's: often Display P3.
    return copyColorProfile(await files.readBytes(sourceUri), jpegBytes);
  });
}
