import { BlendMode } from "@shopify/react-native-skia";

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

// A `gradient` is blended over the photo before `matrix` applies. Its `start` and `end` are
// fractions of the photo's size.
const FILTERS = [
  {
    id: "sunny",
    matrix: createColorMatrix({
      saturation: 1.1,
      gains: [1.1, 1.06, 0.74],
      offsets: [0.07, 0.04, 0],
    }),
  },
  {
    id: "candy",
    matrix: createColorMatrix({
      saturation: 1,
      gains: [0.98, 0.84, 0.9],
      offsets: [0.2, 0.04, 0.17],
    }),
  },
  {
    id: "ocean",
    matrix: createColorMatrix({
      saturation: 1.35,
      gains: [0.82, 0.96, 0.98],
      offsets: [-0.05, 0.07, 0.19],
    }),
  },
  {
    id: "rainbow",
    gradient: {
      blendMode: BlendMode.HardLight,
      colors: ["#FF3B5C55", "#FF9F1C55", "#FFE94A55", "#3DDC6E55", "#2FA8FF55", "#A24BFF55"],
      start: { x: 0.15, y: 0.05 },
      end: { x: 0.85, y: 0.95 },
    },
    matrix: createColorMatrix({ saturation: 1.2 }),
  },
  {
    id: "pop",
    matrix: createColorMatrix({
      saturation: 1.7,
      gains: [1.35, 1.35, 1.35],
      offsets: [-0.14, -0.13, -0.11],
    }),
  },
  {
    id: "minty",
    matrix: createColorMatrix({
      saturation: 1.3,
      gains: [0.84, 0.84, 0.8],
      offsets: [0, 0.2, 0.15],
    }),
  },
  {
    id: "sunset",
    gradient: {
      blendMode: BlendMode.HardLight,
      colors: ["#F0306E77", "#FF6A3D55", "#FF8A1E88"],
      start: { x: 0, y: 0 },
      end: { x: 0, y: 1 },
    },
    matrix: createColorMatrix({ saturation: 1, offsets: [-0.02, -0.02, 0] }),
  },
  {
    id: "galaxy",
    matrix: createColorMatrix({
      saturation: 0.35,
      gains: [1, 1.1, 0.74],
      offsets: [0.04, -0.15, 0.36],
    }),
  },
];

export const FILTER_IDS = FILTERS.map((filter) => filter.id);

/** Returns undefined for a null or unknown `filterId`. */
export function findFilter(filterId) {
  return FILTERS.find((filter) => filter.id === filterId);
}
