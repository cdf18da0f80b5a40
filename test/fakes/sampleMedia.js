// A baseline JPEG whose top half is blue and whose bottom half is green.
const JPEG_BASE64 =
  "/9j/2wBDAAoHBwgHBgoICAgLCgoLDhgQDg0NDh0VFhEYIx8lJCIfIiEmKzcvJik0KSEiMEExNDk7Pj4+JS5ESUM8SDc9Pjv/2wBDAQoLCw4NDhwQEBw7KCIoOzs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozv/wAARCABAADADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAYB/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AoAKJOgAAAAAAAAAJQCNYAAAAAAAAAA//2Q==";

const VIDEO_BYTES_PER_SEC = 500_000;

/** Returns a real JPEG, as the argument of `files.addTemporaryFile` or `files.addDocumentFile`. */
export function createSamplePhoto() {
  return { bytes: Uint8Array.from(Buffer.from(JPEG_BASE64, "base64")), widthPx: 48, heightPx: 64 };
}

/** Returns a video without content, as the argument of the same functions. */
export function createSampleVideo(durationSec) {
  return {
    extension: "mov",
    byteCount: Math.round(durationSec * VIDEO_BYTES_PER_SEC),
    widthPx: 720,
    heightPx: 1280,
    durationSec,
  };
}
