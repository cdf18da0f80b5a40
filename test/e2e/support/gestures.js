import { startTouches } from "./touchscreen";

const STEP_COUNT = 12;

const interpolate = (from, to, progress) => from + (to - from) * progress;

/** Moves touches along `getPoints(progress)`, for a progress from 0 to 1. */
async function performGesture(page, getPoints) {
  const touches = await startTouches(page, getPoints(0));
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await touches.moveTo(getPoints(step / STEP_COUNT));
  }
  await touches.release();
}

function getOppositePoints(center, distance, angleRad) {
  return [-0.5, 0.5].map((side) => ({
    x: center.x + side * distance * Math.cos(angleRad),
    y: center.y + side * distance * Math.sin(angleRad),
  }));
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export function drag(page, from, to) {
  return performGesture(page, (progress) => [
    { x: interpolate(from.x, to.x, progress), y: interpolate(from.y, to.y, progress) },
  ]);
}

/** `driftX` moves the center sideways during the pinch. */
export function pinch(page, center, { fromDistance, toDistance, driftX = 0 }) {
  return performGesture(page, (progress) => {
    const currentCenter = { x: center.x + driftX * progress, y: center.y };
    return getOppositePoints(currentCenter, interpolate(fromDistance, toDistance, progress), 0);
  });
}

/** Turns two touches clockwise around `center`. */
export function rotate(page, center, { degrees, distance = 80 }) {
  return performGesture(page, (progress) =>
    getOppositePoints(center, distance, (progress * degrees * Math.PI) / 180),
  );
}

/** Holds a touch at `point` during later taps and gestures. Resolves with `{ release() }`. */
export function restFinger(page, point) {
  return startTouches(page, [point]);
}
