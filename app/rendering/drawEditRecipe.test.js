import { getColor, getColorName, getContentBounds } from "../../test/support/skiaPixels";
import { saveTestPhoto } from "../../test/support/skiaRendering";

const LANDSCAPE = { width: 400, height: 200 };
const PORTRAIT = { width: 200, height: 400 };
// The clown nose is a centred disc. With its outline it spans this fraction of the image.
const NOSE_DIAMETER = 0.7;
const NOSE = { stickerId: "clown-nose", x: 0.5, y: 0.5, scale: 0.5, rotation: 0 };

function createStroke(points, color = "#FFFFFF") {
  return { color, width: 0.1, points };
}

/** Each value may differ by one anti-aliased pixel. */
function expectContentBounds(bitmap, expectedBounds) {
  const bounds = getContentBounds(bitmap);
  for (const [key, expectedValue] of Object.entries(expectedBounds)) {
    expect(bounds[key]).toBeGreaterThanOrEqual(expectedValue - 1);
    expect(bounds[key]).toBeLessThanOrEqual(expectedValue + 1);
  }
}

describe.each([LANDSCAPE, PORTRAIT])("drawEditRecipe at $width×$height", (size) => {
  const center = { centerX: 0.3 * size.width, centerY: 0.6 * size.height };

  test("centres a sticker on x and y, and scales it by the shorter edge", async () => {
    const bitmap = await saveTestPhoto(size, { stickers: [{ ...NOSE, x: 0.3, y: 0.6 }] });

    const diameter = NOSE_DIAMETER * NOSE.scale * 200;
    expectContentBounds(bitmap, { ...center, width: diameter, height: diameter });
  });

  test("draws a one-point stroke as a dot, scaled by the shorter edge", async () => {
    const bitmap = await saveTestPhoto(size, { strokes: [createStroke([0.3, 0.6])] });

    expectContentBounds(bitmap, { ...center, width: 20, height: 20 });
  });
});

describe("drawEditRecipe", () => {
  test("rotates a sticker clockwise", async () => {
    // Upright, the hat's cone is narrow at the top and wide at the bottom.
    const hat = { ...NOSE, stickerId: "party-hat", scale: 1, rotation: Math.PI / 2 };

    const bitmap = await saveTestPhoto({ width: 200, height: 200 }, { stickers: [hat] });

    expect(getColorName(bitmap, 0.2, 0.3)).not.toBe("black");
    expect(getColorName(bitmap, 0.8, 0.3)).toBe("black");
  });

  test("extends a stroke to its first and last points, plus the caps", async () => {
    const stroke = createStroke([0.25, 0.5, 0.5, 0.5, 0.75, 0.5]);

    const bitmap = await saveTestPhoto(LANDSCAPE, { strokes: [stroke] });

    expectContentBounds(bitmap, { centerX: 200, centerY: 100, width: 220, height: 20 });
  });

  test("smooths a corner between stroke points", async () => {
    const stroke = createStroke([0.1, 0.1, 0.9, 0.1, 0.9, 0.9]);

    const bitmap = await saveTestPhoto(LANDSCAPE, { strokes: [stroke] });

    expect(getColorName(bitmap, 0.9, 0.1)).toBe("black");
    expect(getColorName(bitmap, 0.8, 0.2)).toBe("white");
  });

  test("draws strokes above the frame", async () => {
    const strokes = [createStroke([0.5, 0.03], "#0000FF")];

    const bitmap = await saveTestPhoto(LANDSCAPE, { frameId: "instant", strokes });

    expect(getColorName(bitmap, 0.5, 0.03)).toBe("blue");
  });

  test("draws stickers above strokes", async () => {
    const strokes = [createStroke([0.5, 0.5], "#0000FF")];

    const bitmap = await saveTestPhoto(LANDSCAPE, { strokes, stickers: [NOSE] });

    const [red, , blue] = getColor(bitmap, 0.5, 0.5);
    expect(red).toBeGreaterThan(2 * blue);
  });

  test("applies the filter to the photo and not to strokes", async () => {
    const strokes = [createStroke([0.5, 0.5], "#00FF00")];

    const bitmap = await saveTestPhoto(LANDSCAPE, { filterId: "galaxy", strokes });

    expect(getColorName(bitmap, 0.1, 0.1)).not.toBe("black");
    expect(getColorName(bitmap, 0.5, 0.5)).toBe("green");
  });

  test.each([
    ["an unknown filter", { filterId: "unknown" }],
    ["an unknown frame", { frameId: "unknown" }],
    ["an unknown sticker", { stickers: [{ ...NOSE, stickerId: "unknown" }] }],
    ["a stroke without points", { strokes: [createStroke([])] }],
  ])("ignores %s", async (_name, recipeFields) => {
    const photoOptions = { ...LANDSCAPE, color: "grey" };
    const expectedBitmap = await saveTestPhoto(photoOptions);

    const bitmap = await saveTestPhoto(photoOptions, recipeFields);

    expect(bitmap.data.equals(expectedBitmap.data)).toBe(true);
  });
});
