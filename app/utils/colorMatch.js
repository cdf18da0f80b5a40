import convert from "color-convert";

// A small object counts, because a child does not fill the frame.
const MIN_MATCHING_FRACTION = 0.03;

// Hue is in degrees; saturation and value are percentages. Neighbouring colours overlap on purpose.
const COLOR_RANGES = {
  red: { hue: 0, hueTolerance: 18, minSaturation: 50, minValue: 25 },
  yellow: { hue: 54, hueTolerance: 16, minSaturation: 40, minValue: 50 },
  green: { hue: 120, hueTolerance: 54, minSaturation: 22, minValue: 15 },
  blue: { hue: 215, hueTolerance: 40, minSaturation: 25, minValue: 20 },
  purple: { hue: 280, hueTolerance: 32, minSaturation: 20, minValue: 20 },
  pink: { hue: 326, hueTolerance: 28, minSaturation: 16, minValue: 50 },
};

function isInRange([hue, saturation, value], range) {
  const hueDifference = Math.abs(hue - range.hue);
  const hueDistance = Math.min(hueDifference, 360 - hueDifference);
  return (
    hueDistance <= range.hueTolerance &&
    saturation >= range.minSaturation &&
    value >= range.minValue
  );
}

/** Returns whether enough of the RGBA `pixels` have the colour `colorName`. */
export function containsColor(pixels, colorName) {
  let matchingCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const hsv = convert.rgb.hsv(pixels[offset], pixels[offset + 1], pixels[offset + 2]);
    if (isInRange(hsv, COLOR_RANGES[colorName])) matchingCount += 1;
  }
  return matchingCount / (pixels.length / 4) >= MIN_MATCHING_FRACTION;
}
