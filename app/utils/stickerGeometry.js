import { getAngle, getCentroid, getDistance, rotatePoint } from "./points";

// Lengths and points are in pt, from the top left of the displayed photo. `photoRect` is that
// photo's rectangle, centred in the stage. A worklet is declared before the worklets that call it.

export const MIN_STICKER_EDGE = 56;
export const MAX_STICKER_SCALE = 1.2;
export const HANDLE_HIT_RADIUS = 28;

const SELECTION_PADDING = 4;
const NEW_STICKER_SCALE = 0.36;
// Consecutive stickers start at different positions, so that one does not hide another.
const NEW_STICKER_POSITIONS = [
  { x: 0.5, y: 0.5 },
  { x: 0.32, y: 0.3 },
  { x: 0.68, y: 0.7 },
  { x: 0.7, y: 0.32 },
  { x: 0.3, y: 0.68 },
  { x: 0.5, y: 0.26 },
  { x: 0.5, y: 0.74 },
];

function clamp(value, min, max) {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** Returns the sticker to add to a recipe that has `stickerCount` stickers. */
export function createSticker(stickerId, stickerCount) {
  const position = NEW_STICKER_POSITIONS[stickerCount % NEW_STICKER_POSITIONS.length];
  return { stickerId, ...position, scale: NEW_STICKER_SCALE, rotation: 0 };
}

export function getStickerCenter(sticker, photoRect) {
  "worklet";
  return { x: sticker.x * photoRect.width, y: sticker.y * photoRect.height };
}

/** Returns the edge of the square in which `sticker` is drawn, in the unit of `photoSize`. */
export function getStickerEdge(sticker, photoSize) {
  "worklet";
  return sticker.scale * Math.min(photoSize.width, photoSize.height);
}

/** Returns the edge of the square that outlines `sticker` and takes its touches. */
export function getSelectionEdge(sticker, photoRect) {
  "worklet";
  return getStickerEdge(sticker, photoRect) + 2 * SELECTION_PADDING;
}

/** Keeps `sticker` at a touchable size, with a touchable part of it on the photo. */
function constrainSticker(sticker, { width, height }) {
  "worklet";
  const minEdge = Math.min(MIN_STICKER_EDGE, width, height);
  const marginX = minEdge / 2 / width;
  const marginY = minEdge / 2 / height;
  return {
    ...sticker,
    x: clamp(sticker.x, marginX, 1 - marginX),
    y: clamp(sticker.y, marginY, 1 - marginY),
    scale: clamp(sticker.scale, minEdge / Math.min(width, height), MAX_STICKER_SCALE),
  };
}

/** Scales and rotates `sticker` as the segment `startPoints` becomes the segment `endPoints`. */
function scaleAndRotateSticker(sticker, startPoints, endPoints) {
  "worklet";
  const startLength = Math.max(1, getDistance(startPoints[0], startPoints[1]));
  const startAngle = getAngle(startPoints[0], startPoints[1]);
  return {
    ...sticker,
    scale: (sticker.scale * getDistance(endPoints[0], endPoints[1])) / startLength,
    rotation: sticker.rotation + getAngle(endPoints[0], endPoints[1]) - startAngle,
  };
}

/** Moves `sticker` with one finger, or moves, scales and rotates it with two. */
export function transformSticker(sticker, { startPoints, endPoints, photoRect }) {
  "worklet";
  const start = getCentroid(startPoints);
  const end = getCentroid(endPoints);
  const moved = {
    ...sticker,
    x: sticker.x + (end.x - start.x) / photoRect.width,
    y: sticker.y + (end.y - start.y) / photoRect.height,
  };
  const isPinch = startPoints.length === 2;
  const transformed = isPinch ? scaleAndRotateSticker(moved, startPoints, endPoints) : moved;
  return constrainSticker(transformed, photoRect);
}

/** Scales and rotates `sticker` around its centre, with one finger on its resize handle. */
export function resizeSticker(sticker, { startPoints, endPoints, photoRect }) {
  "worklet";
  const center = getStickerCenter(sticker, photoRect);
  const resized = scaleAndRotateSticker(sticker, [center, startPoints[0]], [center, endPoints[0]]);
  return constrainSticker(resized, photoRect);
}

export function scaleSticker(sticker, factor, photoRect) {
  return constrainSticker({ ...sticker, scale: sticker.scale * factor }, photoRect);
}

/** Returns the index of the topmost sticker at `point`, or -1. */
export function findStickerIndex(stickers, point, photoRect) {
  "worklet";
  return stickers.findLastIndex((sticker) => {
    const center = getStickerCenter(sticker, photoRect);
    const offset = rotatePoint({ x: point.x - center.x, y: point.y - center.y }, -sticker.rotation);
    const halfEdge = getSelectionEdge(sticker, photoRect) / 2;
    return Math.abs(offset.x) <= halfEdge && Math.abs(offset.y) <= halfEdge;
  });
}

/**
 * Returns the centre of the "remove" or "resize" handle: a corner of `sticker`, moved so that its
 * whole hit area is within the stage.
 */
export function getHandleCenter(sticker, handleName, photoRect) {
  "worklet";
  const halfEdge = getSelectionEdge(sticker, photoRect) / 2;
  const cornerOffset = handleName === "remove" ? -halfEdge : halfEdge;
  const offset = rotatePoint({ x: cornerOffset, y: cornerOffset }, sticker.rotation);
  const center = getStickerCenter(sticker, photoRect);
  const marginX = photoRect.x - HANDLE_HIT_RADIUS;
  const marginY = photoRect.y - HANDLE_HIT_RADIUS;
  return {
    x: clamp(center.x + offset.x, -marginX, photoRect.width + marginX),
    y: clamp(center.y + offset.y, -marginY, photoRect.height + marginY),
  };
}
