/**
 * Converts a true `zoomFactor` to expo-camera's `zoom` prop, which runs from 0 to 1. The library
 * applies `maxZoomFactor ** zoom` on iOS and `max(1, zoom * maxZoomFactor)` on Android.
 */
export function getNormalizedZoom({ zoomFactor, maxZoomFactor, platform }) {
  const supportedFactor = Math.min(zoomFactor, maxZoomFactor);
  if (supportedFactor <= 1) return 0;

  return platform === "ios"
    ? Math.log(supportedFactor) / Math.log(maxZoomFactor)
    : supportedFactor / maxZoomFactor;
}
