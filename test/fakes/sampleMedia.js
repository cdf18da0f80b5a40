// A baseline JPEG whose top half is blue and whose bottom half is green.
const JPEG_BASE64 =
  "/9j/2wBDAAoHBwgHBgoICAgLCgoLDhgQDg0NDh0VFhEYIx8lJCIfIiEmKzcvJik0KSEiMEExNDk7Pj4+JS5ESUM8SDc9Pjv/2wBDAQoLCw4NDhwQEBw7KCIoOzs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozs7Ozv/wAARCABAADADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAYB/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AoAKJOgAAAAAAAAAJQCNYAAAAAAAAAA//2Q==";

const DEFAULT_VIDEO_DURATION_SEC = 5;

/** Returns a real 48×64 JPEG. */
export function createJpegBytes() {
  return Uint8Array.from(Buffer.from(JPEG_BASE64, "base64"));
}

/** Returns the content of a fake video file, which holds only its duration. */
export function createVideoBytes(durationSec) {
  return Uint8Array.from(Buffer.from(`durationSec=${durationSec}`));
}

/** Reads the output of createVideoBytes. Any other content counts as a 5 s video. */
export function readVideoDurationSec(bytes) {
  const match = /^durationSec=(.+)$/.exec(Buffer.from(bytes).toString());
  return match ? Number(match[1]) : DEFAULT_VIDEO_DURATION_SEC;
}
