import { drawPhoto } from "./drawPhoto";
import { runWithImageLoader } from "./imageLoader";
import { getCappedSize, renderPixels } from "./surface";

const DEFAULT_MAX_EDGE_PX = 64;

/** Resolves with the RGBA `pixels`, `width` and `height` of a small copy of the image at `uri`. */
export function readPixels({ files, uri, maxEdgePx = DEFAULT_MAX_EDGE_PX }) {
  return runWithImageLoader(files, async (imageLoader) => {
    const photo = await imageLoader.loadPhoto(uri);
    const size = getCappedSize(photo, maxEdgePx);
    const pixels = await renderPixels(size, (canvas) => drawPhoto(canvas, { photo, size }));
    return { pixels, ...size };
  });
}
