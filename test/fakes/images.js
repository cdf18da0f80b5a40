import { createFakeOperations } from "./fakeOperations";

/** A `services.images` on the fake `files`. A copy keeps the source's bytes, so Skia can decode it. */
export function createFakeImages(files) {
  return createFakeOperations({
    createResizedCopy(uri, { maxEdgePx }) {
      const { bytes, byteCount, widthPx, heightPx } = files.requireFile(uri);
      if (byteCount === 0) throw new Error(`createResizedCopy: cannot decode empty file ${uri}`);

      const scale = Math.min(1, maxEdgePx / Math.max(widthPx, heightPx));
      const copy = files.addTemporaryFile({
        bytes,
        byteCount: bytes?.length ?? Math.ceil(byteCount * scale ** 2),
        widthPx: Math.round(widthPx * scale),
        heightPx: Math.round(heightPx * scale),
      });
      return { ...copy, sourceWidthPx: widthPx, sourceHeightPx: heightPx };
    },
  });
}
