import { getDisplaySize } from "./displaySize";

/** Centres a photo in `stageSize`, within `margin`. Whole points keep the canvas sharp. */
export function getPhotoRect(photoSize, stageSize, margin) {
  const displaySize = getDisplaySize(photoSize, {
    width: stageSize.width - 2 * margin.x,
    height: stageSize.height - 2 * margin.y,
  });
  const width = Math.max(1, Math.round(displaySize.width));
  const height = Math.max(1, Math.round(displaySize.height));
  return {
    x: Math.round((stageSize.width - width) / 2),
    y: Math.round((stageSize.height - height) / 2),
    width,
    height,
  };
}
