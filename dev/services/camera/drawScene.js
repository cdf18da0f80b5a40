/** Swaps the width and height of `size` when `rotation` is 90 or 270 degrees. */
export function rotateSize({ width, height }, rotation) {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Covers `canvas` with `image`, as seen by a camera turned `rotation` degrees clockwise. */
export function drawScene(canvas, { image, zoomFactor, rotation, isMirrored }) {
  const { width, height } = rotateSize(canvas, rotation);
  const scale = Math.max(width / image.width, height / image.height) * zoomFactor;
  const context = canvas.getContext("2d");
  context.resetTransform();
  context.imageSmoothingQuality = "medium";
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((-rotation * Math.PI) / 180);
  context.scale(isMirrored ? -scale : scale, scale);
  context.drawImage(image, -image.width / 2, -image.height / 2);
}
