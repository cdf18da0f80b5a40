/** Returns the largest rectangle shaped like `photoSize`, centred in `stageSize` within `margin`. */
export function getPhotoRect(photoSize, stageSize, margin) {
  const scale = Math.min(
    (stageSize.width - 2 * margin.x) / photoSize.width,
    (stageSize.height - 2 * margin.y) / photoSize.height,
  );
  const width = Math.max(1, Math.round(photoSize.width * scale));
  const height = Math.max(1, Math.round(photoSize.height * scale));
  return {
    x: Math.round((stageSize.width - width) / 2),
    y: Math.round((stageSize.height - height) / 2),
    width,
    height,
  };
}
