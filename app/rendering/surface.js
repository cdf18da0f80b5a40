import { ImageFormat, Skia } from "@shopify/react-native-skia";

const JPEG_QUALITY = 90;

/** Returns the size of `image` in whole pixels, reduced so that no edge exceeds `maxEdgePx`. */
export function getCappedSize(image, maxEdgePx) {
  const scale = Math.min(1, maxEdgePx / Math.max(image.width(), image.height()));
  const scaleEdge = (edgePx) => Math.max(1, Math.round(edgePx * scale));
  return { width: scaleEdge(image.width()), height: scaleEdge(image.height()) };
}

/**
 * Resolves with the result of `callback(surface)`, then disposes the surface. It is a CPU surface,
 * because a device may refuse an offscreen GPU surface.
 */
export async function runWithSurface({ width, height }, callback) {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`runWithSurface: cannot allocate ${width}×${height} pixels`);
  try {
    return await callback(surface);
  } finally {
    surface.dispose();
  }
}

function renderAndEncode(size, drawContent, encodeImage) {
  return runWithSurface(size, async (surface) => {
    await drawContent(surface.getCanvas());
    const snapshot = surface.makeImageSnapshot();
    try {
      const encoded = encodeImage(snapshot);
      if (!encoded) {
        throw new Error(`renderAndEncode: cannot encode ${size.width}×${size.height} pixels`);
      }
      return encoded;
    } finally {
      snapshot.dispose();
    }
  });
}

/** Resolves with the JPEG bytes of what `drawContent(canvas)` draws; it may be asynchronous. */
export function renderJpegBytes(size, drawContent) {
  return renderAndEncode(size, drawContent, (image) =>
    image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY),
  );
}

/** Like `renderJpegBytes`, but resolves with a data URI. */
export async function renderJpegDataUri(size, drawContent) {
  const base64 = await renderAndEncode(size, drawContent, (image) =>
    image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY),
  );
  return `data:image/jpeg;base64,${base64}`;
}
