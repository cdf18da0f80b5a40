import { getPreviewSize } from "./previewSize";

test.each([
  ["photo", 390, 844, 633, 844],
  ["video", 360, 800, 450, 800],
  ["video", 900, 1200, 900, 1600],
  ["photo", 1200, 820, 1200, 900],
  ["video", 1200, 900, 1600, 900],
])(
  "getPreviewSize in %s mode covers %i×%i",
  (mode, width, height, expectedWidth, expectedHeight) => {
    expect(getPreviewSize({ width, height }, mode)).toEqual({
      width: expect.closeTo(expectedWidth),
      height: expect.closeTo(expectedHeight),
    });
  },
);
