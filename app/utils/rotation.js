/** Returns the equivalent of `degrees` from 0 up to, but not including, 360. */
export function normalizeDegrees(degrees) {
  return ((degrees % 360) + 360) % 360;
}

/**
 * Returns the degrees (0, 90, 180 or 270) that the device is turned clockwise from its natural
 * orientation, or null while it is within 27° of lying flat. The thresholds are those of Android's
 * OrientationEventListener, so that the result agrees with the camera's.
 */
export function getRotationFromAcceleration({ x, y, z }, platform) {
  if (2 * Math.hypot(x, y) <= Math.abs(z)) return null;

  // iOS reports the direction of gravity, and Android the opposite direction.
  const radians = platform === "ios" ? Math.atan2(x, -y) : Math.atan2(-x, y);
  return normalizeDegrees(Math.round(radians / (Math.PI / 2)) * 90);
}
