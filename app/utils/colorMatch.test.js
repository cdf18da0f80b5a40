import { containsColor } from "./colorMatch";

const GREY = [128, 128, 128];
const SAMPLES = {
  red: [200, 40, 30],
  green: [70, 140, 50],
  blue: [60, 120, 210],
  yellow: [240, 210, 50],
  pink: [250, 150, 200],
  purple: [120, 50, 170],
};

/** Returns 100 RGBA pixels: `coloredCount` of the colour `rgb`, and the rest grey. */
function createPixels(rgb, coloredCount = 100) {
  return Array.from({ length: 100 }, (_, index) => [
    ...(index < coloredCount ? rgb : GREY),
    255,
  ]).flat();
}

function listMatchingColors(rgb) {
  return Object.keys(SAMPLES).filter((colorName) => containsColor(createPixels(rgb), colorName));
}

describe("containsColor", () => {
  test.each(Object.entries(SAMPLES))(
    "matches a %s sample to that colour only",
    (colorName, rgb) => {
      expect(listMatchingColors(rgb)).toEqual([colorName]);
    },
  );

  test.each([
    ["white", [250, 248, 245]],
    ["black", [12, 8, 20]],
    ["light skin", [230, 180, 150]],
    ["dark skin", [110, 75, 50]],
  ])("matches no colour to %s", (_description, rgb) => {
    expect(listMatchingColors(rgb)).toEqual([]);
  });

  test("matches a red whose hue is just under 360 degrees", () => {
    expect(containsColor(createPixels([200, 20, 40]), "red")).toBe(true);
  });

  test.each([
    [2, false],
    [3, true],
  ])("with the colour in %i of 100 pixels returns %s", (coloredCount, expected) => {
    expect(containsColor(createPixels(SAMPLES.red, coloredCount), "red")).toBe(expected);
  });
});
