// Rec. 709 weights of red, green and blue.
const LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722];
const ALPHA_ROW = [0, 0, 0, 1, 0];

/**
 * Returns a 4×5 colour matrix that applies `saturation`, then the RGB `gains` and `offsets`.
 * Saturating first keeps skin warm while neutral areas take the tint.
 */
function createColorMatrix({ saturation, gains = [1, 1, 1], offsets = [0, 0, 0] }) {
  const colorRows = gains.flatMap((gain, rowIndex) => {
    const weights = LUMA_WEIGHTS.map((lumaWeight, columnIndex) => {
      const identityWeight = rowIndex === columnIndex ? 1 : 0;
      return gain * (lumaWeight + saturation * (identityWeight - lumaWeight));
    });
    return [...weights, 0, offsets[rowIndex]];
  });
  return [...colorRows, ...ALPHA_ROW];
}

// Gradient end points, as fractions of the photo's size.
const HORIZONTAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };
const VERTICAL = { start: { x: 0, y: 0 }, end: { x: 0, y: 1 } };
const DIAGONAL = { start: { x: 0.1, y: 0.05 }, end: { x: 0.9, y: 0.95 } };

// A `gradient` is blended over the photo as hard light, before `matrix` applies. Each is weakest
// in the middle, where faces usually are.
const FILTERS = [
  {
    id: "sunny",
    matrix: createColorMatrix({
      saturation: 1.3,
      gains: [1.16, 1.14, 0.92],
      offsets: [0.1, 0.03, -0.02],
    }),
  },
  {
    id: "candy",
    matrix: createColorMatrix({
      saturation: 1.15,
      gains: [1.02, 0.94, 0.94],
      offsets: [0.19, 0, 0.16],
    }),
  },
  {
    id: "ocean",
    matrix: createColorMatrix({
      saturation: 1.5,
      gains: [0.92, 1, 1.02],
      offsets: [-0.07, 0.06, 0.18],
    }),
  },
  {
    id: "rainbow",
    gradient: {
      ...DIAGONAL,
      colors: ["#FF4D7988", "#FF9F3D66", "#FFE96A38", "#5CF0A030", "#3DB4FF66", "#B266FF99"],
    },
    matrix: createColorMatrix({ saturation: 1.25, gains: [1.06, 1.06, 1.06] }),
  },
  {
    id: "pop",
    gradient: { ...HORIZONTAL, colors: ["#FF2E9E99", "#FF7AC818", "#5CD6FF18", "#00C8FF99"] },
    matrix: createColorMatrix({
      saturation: 1.45,
      gains: [1.22, 1.22, 1.22],
      offsets: [-0.1, -0.1, -0.08],
    }),
  },
  {
    id: "minty",
    gradient: { ...HORIZONTAL, colors: ["#5CF5B888", "#8CFFD614", "#8CFFD614", "#5CF5B888"] },
    matrix: createColorMatrix({ saturation: 1.15, offsets: [0, 0.04, 0.03] }),
  },
  {
    id: "sunset",
    gradient: { ...VERTICAL, colors: ["#FF4F7B77", "#FF8A4D44", "#FF9F1E88"] },
    matrix: createColorMatrix({
      saturation: 1.05,
      gains: [1.12, 1.1, 1.05],
      offsets: [-0.07, -0.04, 0],
    }),
  },
  {
    id: "galaxy",
    matrix: createColorMatrix({
      saturation: 0.6,
      gains: [1.05, 1.14, 0.74],
      offsets: [0.03, -0.14, 0.36],
    }),
  },
];

export const FILTER_IDS = FILTERS.map((filter) => filter.id);

/** Returns undefined for a null or unknown `filterId`. */
export function findFilter(filterId) {
  return FILTERS.find((filter) => filter.id === filterId);
}
