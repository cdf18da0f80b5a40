import {
  createBorderPath,
  createRoundedWindow,
  createVerticalGradient,
  getNoise,
  listSteps,
} from "./geometry";
import { createStar, HEART_PATH, SPARKLE_PATH } from "./motifs";

const OUTER_COLOR = "#FF5F6D";
const BAND_COLORS = ["#FF9F3D", "#FFDD4A", "#4FDB8B", "#4DB8FF", "#9B7BFF"];
const BAND_WIDTH = 1.35;

const CLOUD = {
  path: "M-10 5A4.6 4.6 0 1 1-8.6-4A6.2 6.2 0 0 1 3-5.6A4.2 4.2 0 0 1 9.4-2.4A3.8 3.8 0 1 1 11 5Z",
  fill: createVerticalGradient(["#FFFFFF", "#FFFFFF", "#DCD3FA"], -9, 5),
};

function createBandWindow(size, bandIndex) {
  const inset = BAND_WIDTH * (bandIndex + 1.7);
  return createRoundedWindow(size, { inset, radius: 13 - inset });
}

function createBands(size) {
  return [
    {
      path: createBorderPath(size, createBandWindow(size, BAND_COLORS.length - 1)),
      fill: OUTER_COLOR,
    },
    ...BAND_COLORS.map((stroke, index) => ({
      path: createBandWindow(size, index),
      stroke,
      // Bands overlap slightly, so that no seam shows between them.
      strokeWidth: BAND_WIDTH + 0.3,
    })),
    { path: createBandWindow(size, BAND_COLORS.length - 0.3), stroke: "#FFFFFF", strokeWidth: 0.8 },
  ];
}

function createPendant({ motif, x, length }) {
  return {
    path: `M0 0V${length}`,
    stroke: "#FFFFFF",
    strokeWidth: 0.35,
    x,
    y: 10,
    children: [{ ...motif, y: length, scale: 2.3 }],
  };
}

function createCloudRow({ width }, { y, spacing, fill }) {
  return listSteps(2, width - 2, spacing).map((x, index) => ({
    ...CLOUD,
    fill,
    x,
    y: y + getNoise(index, -0.8, 0.8),
    scale: getNoise(index + 20, 0.85, 1),
    isMirrored: index % 2 === 1,
  }));
}

export function createRainbowFrame(size) {
  const { width, height } = size;
  const sparkle = { path: SPARKLE_PATH, fill: "#FFFFFF" };
  return [
    ...createBands(size),
    { ...sparkle, x: width * 0.52, y: 4.5, scale: 3 },
    { ...sparkle, x: width * 0.52 + 5, y: 6.5, scale: 1.6 },
    { ...sparkle, x: 4.5, y: height * 0.5, scale: 3.2 },
    { ...sparkle, x: 6.5, y: height * 0.5 + 5.5, scale: 1.7 },
    { ...sparkle, x: width - 4.5, y: height * 0.42, scale: 2.8 },
    createPendant({ motif: createStar("#FFD53D"), x: 12.5, length: 15 }),
    createPendant({ motif: { path: HEART_PATH, fill: "#FF6FA8" }, x: 18.5, length: 9.5 }),
    createPendant({ motif: createStar("#58C4FF"), x: 24.5, length: 12 }),
    { ...CLOUD, x: 29, y: 7, scale: 0.7, isMirrored: true },
    { ...CLOUD, x: 12, y: 9, scale: 1.05 },
    { stickerId: "sun-with-face", x: width - 13, y: 13, edgeLength: 29, rotationDeg: 10 },
    { ...CLOUD, x: width - 5, y: 25, scale: 0.62 },
    { stickerId: "rainbow", x: width - 14, y: height - 20, edgeLength: 37 },
    ...createCloudRow(size, { y: height - 6.5, spacing: 13, fill: "#E6DEFF" }),
    { stickerId: "unicorn", x: 14, y: height - 17.5, edgeLength: 33, isMirrored: true },
    ...createCloudRow(size, { y: height - 1.5, spacing: 17, fill: "#FFFFFF" }),
  ];
}
