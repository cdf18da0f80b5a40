import sharp from "sharp";

export const GRID_CELL_COUNT = 64;

const OPAQUE_ALPHA = 255;
// A cell is classified with this margin, because sampling reads neighbouring pixels.
const CELL_MARGIN_PX = 3;
// Rows overlap: rotated rectangles that only touch leave single-pixel gaps between them.
const ROW_HEIGHT_CELLS = 1.2;

function listIndexes(count) {
  return Array.from({ length: count }, (_, index) => index);
}

/** Returns SVG path data with one rectangle for each horizontal run of included cells. */
function traceCells(isCellIncluded) {
  const rectangles = listIndexes(GRID_CELL_COUNT).flatMap((row) => {
    const bits = listIndexes(GRID_CELL_COUNT).map((column) => Number(isCellIncluded(column, row)));
    const runs = [...bits.join("").matchAll(/1+/g)];
    return runs.map(
      (run) => `M${run.index} ${row}h${run[0].length}v${ROW_HEIGHT_CELLS}H${run.index}`,
    );
  });
  return rectangles.join("");
}

/**
 * Returns two paths for the square `image`, in grid cells: `visible` contains every pixel that is
 * not transparent, and `opaque` contains only opaque pixels.
 */
export async function traceRegions(image) {
  const { width } = await sharp(image).metadata();
  const cellSizePx = width / GRID_CELL_COUNT;
  const paddedCellSizePx = cellSizePx + 2 * CELL_MARGIN_PX;
  const { data, info } = await sharp(image)
    .extend({
      top: CELL_MARGIN_PX,
      bottom: CELL_MARGIN_PX,
      left: CELL_MARGIN_PX,
      right: CELL_MARGIN_PX,
      extendWith: "copy",
    })
    .extractChannel("alpha")
    .raw()
    .toBuffer({ resolveWithObject: true });

  function listCellAlphas(column, row) {
    return listIndexes(paddedCellSizePx).flatMap((offsetY) => {
      const start = (row * cellSizePx + offsetY) * info.width + column * cellSizePx;
      return [...data.subarray(start, start + paddedCellSizePx)];
    });
  }

  return {
    visible: traceCells((column, row) => Math.max(...listCellAlphas(column, row)) > 0),
    opaque: traceCells((column, row) => Math.min(...listCellAlphas(column, row)) === OPAQUE_ALPHA),
  };
}
