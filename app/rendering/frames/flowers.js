import {
  createBorderPath,
  createRoundedWindow,
  getCyclicValue,
  getNoise,
  listEdgePoints,
  listScatteredPoints,
  repeatRadially,
} from "./geometry";
import { CIRCLE_PATH, createBlossom, createLeaf } from "./motifs";

const LEAVES = ["#4DBB6A", "#83D25A", "#2FA372"].map(createLeaf);
const PINK_BLOSSOM = createBlossom({ petalColor: "#FF9CCB", shadeColor: "#F2609F" });
const VIOLET_BLOSSOM = createBlossom({ petalColor: "#B9A2FF", shadeColor: "#8A6AF0" });
const CORAL_BLOSSOM = createBlossom({ petalColor: "#FF8577", shadeColor: "#E84D55" });
const BLUE_BLOSSOM = createBlossom({ petalColor: "#86D2FF", shadeColor: "#429FEB" });

const DAISY_PETAL_PAIR = {
  path: "M0 0C-2-3.4-1-5.4 0-5.4C1-5.4 2-3.4 0 0C2 3.4 1 5.4 0 5.4C-1 5.4-2 3.4 0 0Z",
  fill: "#FFFFFF",
  stroke: "#DDD3EE",
  strokeWidth: 0.15,
};

const DAISY = {
  children: [
    ...repeatRadially(DAISY_PETAL_PAIR, 5),
    { path: CIRCLE_PATH, fill: "#FFC933", stroke: "#F5A21E", strokeWidth: 0.18, scale: 1.6 },
  ],
};

const GARLAND_FLOWERS = [PINK_BLOSSOM, DAISY, VIOLET_BLOSSOM, CORAL_BLOSSOM, DAISY, BLUE_BLOSSOM];

// Fills the top left corner, which is at the origin.
const CORNER_BOUQUET = {
  children: [
    { ...LEAVES[0], x: 12, y: 12, rotationDeg: 135, scale: 1.2 },
    { ...LEAVES[1], x: 22, y: 7, rotationDeg: 118, scale: 1.2 },
    { ...LEAVES[2], x: 7, y: 22, rotationDeg: 155, scale: 1.2 },
    { ...VIOLET_BLOSSOM, x: 21, y: 6, scale: 1.15 },
    { ...DAISY, x: 6.5, y: 21, scale: 1.2 },
    { ...PINK_BLOSSOM, x: 9, y: 9, rotationDeg: 20, scale: 1.75 },
  ],
};

function createGarland(size) {
  const leaves = listEdgePoints(size, { inset: 4.5, spacing: 5 }).map((point, index) => ({
    ...getCyclicValue(LEAVES, index),
    ...point,
    rotationDeg: point.rotationDeg + getCyclicValue([-40, -130, -20, -120], index),
    scale: getNoise(index, 0.55, 0.75),
  }));
  const flowers = listScatteredPoints(size, { inset: 4.8, spacing: 10.5, jitter: 1.1 }).map(
    (point, index) => ({
      ...getCyclicValue(GARLAND_FLOWERS, index),
      ...point,
      scale: getNoise(index, 0.62, 0.92),
    }),
  );
  return [...leaves, ...flowers];
}

export function createFlowersFrame(size) {
  const { width, height } = size;
  const windowPath = createRoundedWindow(size, { inset: 7.5, radius: 8 });
  return [
    { path: createBorderPath(size, windowPath), fill: "#EBF6B9" },
    { path: windowPath, stroke: "#FFFFFF", strokeWidth: 1 },
    ...createGarland(size),
    CORNER_BOUQUET,
    { ...CORNER_BOUQUET, x: width, y: height, rotationDeg: 180, scale: 1.15 },
    { stickerId: "butterfly", x: width - 13, y: 13, edgeLength: 22, rotationDeg: 22 },
    { stickerId: "tulip", x: 21, y: height - 8, edgeLength: 20, rotationDeg: 12 },
    { stickerId: "sunflower", x: 10, y: height - 12, edgeLength: 30, rotationDeg: -4 },
    { stickerId: "honeybee", x: 11, y: height - 34, edgeLength: 14, isMirrored: true },
    { stickerId: "lady-beetle", x: width - 8, y: height - 39, edgeLength: 11, rotationDeg: -24 },
  ];
}
