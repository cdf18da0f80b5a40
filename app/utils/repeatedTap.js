const REPEAT_INTERVAL_MS = 400;
const REPEAT_RADIUS = 48;

/**
 * Returns `acceptTap({ x, y, isRepeatable })`, which rejects the second half of a double
 * tap. It compares screen positions, not controls, so it also protects a control that has just
 * appeared under the finger. Two consecutive taps on repeatable controls are both accepted.
 */
export function createRepeatedTapFilter() {
  let lastTap = null;

  return function acceptTap({ x, y, isRepeatable }) {
    const timeMs = performance.now();
    const isRepeat =
      lastTap !== null &&
      timeMs - lastTap.timeMs < REPEAT_INTERVAL_MS &&
      Math.hypot(x - lastTap.x, y - lastTap.y) < REPEAT_RADIUS;
    if (isRepeat && !(isRepeatable && lastTap.isRepeatable)) return false;

    lastTap = { x, y, isRepeatable, timeMs };
    return true;
  };
}
