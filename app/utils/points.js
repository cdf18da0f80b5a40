export function getDistance(start, end) {
  "worklet";
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the direction from `start` to `end`, in clockwise radians from the x axis. */
export function getAngle(start, end) {
  "worklet";
  return Math.atan2(end.y - start.y, end.x - start.x);
}

export function getCentroid(points) {
  "worklet";
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

/** Rotates a point clockwise around the origin by `angle` radians. */
export function rotatePoint({ x, y }, angle) {
  "worklet";
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}
