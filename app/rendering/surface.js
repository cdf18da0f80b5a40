import { AlphaType, ColorType, ImageFormat, Skia } from "@shopify/react-native-skia";

const JPEG_QUALITY = 90;
const RGBA_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

/** Returns the size of `image` in whole pixels, reduced so that no edge exceeds `maxEdgePx`. */
export function getCappedSize(image, maxEdgePx) {
  const scale = Math.min(1, maxEdgePx / Math.max(image.width(), image.height()));
  const scaleEdge = (edgePx) => Math.max(1, Math.round(edgePx * scale));
  return { width: scaleEdge(image.width()), height: scaleEdge(image.height()) };
}

async function renderOffscreen({ width, height }, drawContent, readSurface) {
  // A CPU surface, because a device may refuse an offscreen GPU surface.
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`renderOffscreen: cannot allocate ${width}×${height} pixels`);
  try {
    await drawContent(surface.getCanvas());
    const result = readSurface(surface);
    if (!result) throw new Error(`renderOffscreen: cannot read back ${width}×${height} pixels`);
    return result;
  } finally {
    surface.dispose();
  }
}

function encodeSurface(surface, encodeImage) {
  const snapshot = surface.makeImageSnapshot();
  try {
    return encodeImage(snapshot);
  } finally {
    snapshot.dispose();
  }
}

/** Resolves with the JPEG bytes of what `drawContent(canvas)` draws; it may be asynchronous. */
export function renderJpegBytes(size, drawContent) {
  return renderOffscreen(size, drawContent, (surface) =>
    encodeSurface(surface, (image) => image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY)),
  );
}

/** Like `renderJpegBytes`, but resolves with a data URI. */
export async function renderJpegDataUri(size, drawContent) {
  const base64 = await renderOffscreen(size, drawContent, (surface) =>
    encodeSurface(surface, (image) => image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY)),
  );
  return `data:image/jpeg;base64,${base64}`;
}

/** Like `renderJpegBytes`, but resolves with four bytes (RGBA) per pixel, in rows from the top. */
export function renderPixels(size, drawContent) {
  // Unlike an image's readPixels, a canvas's does not request a GPU context on the phone.
  return renderOffscreen(size, drawContent, (surface) =>
    surface.getCanvas().readPixels(0, 0, { ...size, ...RGBA_FORMAT }),
  );
}
