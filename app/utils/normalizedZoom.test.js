import * as fc from "fast-check";
import { getNormalizedZoom } from "./normalizedZoom";

describe.each([
  ["ios", (zoom, maxZoomFactor) => maxZoomFactor ** zoom],
  ["android", (zoom, maxZoomFactor) => Math.max(1, zoom * maxZoomFactor)],
])("getNormalizedZoom on %s", (platform, applyNativeFormula) => {
  test("inverts the native formula", () => {
    fc.assert(
      fc.property(
        fc.double({ min: 1, max: 4, noNaN: true }),
        fc.double({ min: 4, max: 200, noNaN: true }),
        (zoomFactor, maxZoomFactor) => {
          const zoom = getNormalizedZoom({ zoomFactor, maxZoomFactor, platform });

          expect(applyNativeFormula(zoom, maxZoomFactor)).toBeCloseTo(zoomFactor);
        },
      ),
    );
  });

  test("returns 1 for a factor above the camera's maximum", () => {
    expect(getNormalizedZoom({ zoomFactor: 4, maxZoomFactor: 2, platform })).toBe(1);
  });

  test("returns 0 for a camera that cannot zoom", () => {
    expect(getNormalizedZoom({ zoomFactor: 2, maxZoomFactor: 1, platform })).toBe(0);
  });
});
