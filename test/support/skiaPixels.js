import sharp from "sharp";

const CHANNEL_COUNT = 3;
// JPEG compression shifts a flat colour by a few levels.
const COLOR_TOLERANCE = 24;

const RGB_COLORS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  cyan: [0, 255, 255],
  magenta: [255, 0, 255],
  white: [255, 255, 255],
  grey: [128, 128, 128],
  black: [0, 0, 0],
};

// By EXIF orientation: how a camera stores an upright scene. Mirroring comes before rotation.
const STORAGE_TRANSFORMS = {
  1: { isMirrored: false, rotationDeg: 0 },
  2: { isMirrored: true, rotationDeg: 0 },
  3: { isMirrored: false, rotationDeg: 180 },
  4: { isMirrored: true, rotationDeg: 180 },
  5: { isMirrored: true, rotationDeg: 270 },
  6: { isMirrored: false, rotationDeg: 270 },
  7: { isMirrored: true, rotationDeg: 90 },
  8: { isMirrored: false, rotationDeg: 90 },
};

/**
 * Adds a JPEG to the fake `files` and resolves with its uri. Upright, it is `width` by `height`
 * and has the `quadrantColors` (names in RGB_COLORS, in reading order), or only `color`.
 */
export async function addTestPhoto(
  files,
  { width, height, color = "black", quadrantColors = Array(4).fill(color), orientation = 1 },
) {
  const { isMirrored, rotationDeg } = STORAGE_TRANSFORMS[orientation];
  const quadrants = Buffer.from(quadrantColors.flatMap((name) => RGB_COLORS[name]));
  const upright = await sharp(quadrants, { raw: { width: 2, height: 2, channels: CHANNEL_COUNT } })
    .resize(width, height, { fit: "fill", kernel: "nearest" })
    .toBuffer();
  const jpeg = await sharp(upright, { raw: { width, height, channels: CHANNEL_COUNT } })
    .flop(isMirrored)
    .rotate(rotationDeg)
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return files.addTemporaryFile({ bytes: new Uint8Array(jpeg) }).uri;
}

/** Decodes `bytes` without Skia, and without applying an EXIF orientation. */
export async function decodeBitmap(bytes) {
  const { data, info } = await sharp(Buffer.from(bytes))
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Returns the largest difference between corresponding values of two equally long arrays. */
export function getMaxDifference(first, second) {
  return first.reduce((max, value, index) => Math.max(max, Math.abs(value - second[index])), 0);
}

function getPixel({ data, width }, column, row) {
  const offset = (row * width + column) * CHANNEL_COUNT;
  return [data[offset], data[offset + 1], data[offset + 2]];
}

/** Returns the RGB values at `x` and `y`, which are fractions of the bitmap's size. */
export function getColor(bitmap, x, y) {
  return getPixel(bitmap, Math.floor(x * bitmap.width), Math.floor(y * bitmap.height));
}

/** Like `getColor`, but returns the colour's name if it is one of RGB_COLORS. */
export function getColorName(bitmap, x, y) {
  const color = getColor(bitmap, x, y);
  const isMatch = (name) => getMaxDifference(color, RGB_COLORS[name]) <= COLOR_TOLERANCE;
  return Object.keys(RGB_COLORS).find(isMatch) ?? `rgb(${color})`;
}

/** Returns the bounding box, in pixels, of what was drawn on a black photo. */
export function getContentBounds(bitmap) {
  const columns = new Set();
  const rows = new Set();
  for (let row = 0; row < bitmap.height; row += 1) {
    for (let column = 0; column < bitmap.width; column += 1) {
      if (getPixel(bitmap, column, row).some((value) => value > 128)) {
        columns.add(column);
        rows.add(row);
      }
    }
  }
  const [left, right] = [Math.min(...columns), Math.max(...columns) + 1];
  const [top, bottom] = [Math.min(...rows), Math.max(...rows) + 1];
  return {
    centerX: (left + right) / 2,
    centerY: (top + bottom) / 2,
    width: right - left,
    height: bottom - top,
  };
}
