import { AlphaType, ColorType } from "@shopify/react-native-skia";
import { drawPhoto } from "./drawPhoto";
import { runWithImageLoader } from "./imageLoader";
import { getCappedSize, runWithSurface } from "./surface";

const DEFAULT_MAX_EDGE_PX = 64;
const RGBA_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

/**
 * Resolves with `{ pixels, width, height }` of a small copy of the image at `uri`. `pixels` has
 * four bytes (RGBA) per pixel, in rows from the top.
 */
export function readPixels({ files, uri, maxEdgePx = DEFAULT_MAX_EDGE_PX }) {
  return runWithImageLoader(files, async (imageLoader) => {
    const photo = await imageLoader.loadPhoto(uri);
    const size = getCappedSize(photo, maxEdgePx);
    return runWithSurface(size, (surface) => {
      const canvas = surface.getCanvas();
      drawPhoto(canvas, { photo, size });
      // Unlike an image's readPixels, a canvas's does not create a GPU context on the phone.
      const pixels = canvas.readPixels(0, 0, { ...size, ...RGBA_FORMAT });
      if (!pixels) throw new Error(`readPixels: cannot read the pixels of uri ${uri}`);
      return { pixels, ...size };
    });
  });
}
