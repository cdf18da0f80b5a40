import { copyColorProfile } from "../utils/jpegColorProfile";
import { drawEditRecipe } from "./drawEditRecipe";
import { listRecipeStickerIds, runWithImageLoader } from "./imageLoader";
import { getCappedSize, renderJpegBytes } from "./surface";

const MAX_EDGE_PX = 3000;

/**
 * Resolves with the JPEG bytes of the photo at `sourceUri` with `recipe` applied. The result is
 * upright, because Skia's decoder applies the EXIF orientation. The optional `stickerLoader` is an
 * image loader that has decoded the stickers already; its images are not disposed.
 */
export function renderEditedPhoto({ files, sourceUri, recipe, stickerLoader }) {
  return runWithImageLoader(files, async (imageLoader) => {
    const sourceBytes = await files.readBytes(sourceUri);
    const [photo, stickerImages] = await Promise.all([
      imageLoader.decodePhoto(sourceUri, sourceBytes),
      (stickerLoader ?? imageLoader).loadStickerImages(listRecipeStickerIds(recipe)),
    ]);
    const size = getCappedSize(photo, MAX_EDGE_PX);
    const jpegBytes = await renderJpegBytes(size, (canvas) =>
      drawEditRecipe(canvas, { photo, recipe, stickerImages, size, isCullingEnabled: true }),
    );
    // On a phone the surface has no colour space, so its pixels keep the source's: often Display P3.
    return copyColorProfile(sourceBytes, jpegBytes);
  });
}
