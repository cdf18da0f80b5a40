const ASPECT_RATIO_BY_MODE = { photo: 4 / 3, video: 16 / 9 };

/** Returns the smallest size that covers the container and has the aspect ratio of a capture. */
export function getPreviewSize({ width, height }, mode) {
  const aspectRatio = width > height ? ASPECT_RATIO_BY_MODE[mode] : 1 / ASPECT_RATIO_BY_MODE[mode];
  return {
    width: Math.max(width, height * aspectRatio),
    height: Math.max(height, width / aspectRatio),
  };
}
