import {
  createBorderPath,
  createEllipsePath,
  createRoundedWindow,
  createVerticalGradient,
  createWavyWindow,
  getCyclicValue,
  getNoise,
  listScatteredPoints,
} from "./geometry";
import { CIRCLE_PATH, createStar, SPARKLE_PATH } from "./motifs";

const STARS = [
  createStar("#FFD95C"),
  { path: SPARKLE_PATH, fill: "#FFFFFF" },
  { path: SPARKLE_PATH, fill: "#8FE3FF" },
];

const COMET = {
  path: "M0-1.9Q-10-2.6-22 1.4Q-10 0 0 1.9Z",
  fill: {
    colors: ["#FF7AC600", "#FF9ACB", "#FFE58A"],
    start: { x: -22, y: 0 },
    end: { x: 0, y: 0 },
  },
  children: [{ ...createStar("#FFE066"), scale: 2.8, rotationDeg: 15 }],
};

const CRATER = {
  path: createEllipsePath(0, 0, 3, 2),
  fill: "#9488CF",
  children: [{ path: createEllipsePath(0.3, 0.45, 2.5, 1.5), fill: "#B4A9E6" }],
};

const MOON = {
  path: createEllipsePath(0, 0, 30),
  fill: createVerticalGradient(["#F3EFFF", "#B9AEEA"], -30, -6),
  stroke: "#FFFFFF44",
  strokeWidth: 2,
  children: [
    { ...CRATER, x: -13, y: -20, rotationDeg: -28, scale: 1.1 },
    { ...CRATER, x: -3, y: -25.5, rotationDeg: -8, scale: 0.65 },
    { ...CRATER, x: 4, y: -18.5, scale: 1.4 },
    { ...CRATER, x: -6, y: -14.5, scale: 0.6 },
    { ...CRATER, x: -21, y: -14.5, rotationDeg: -45, scale: 0.6 },
  ],
};

function createPlanet(colors) {
  return {
    path: CIRCLE_PATH,
    fill: createVerticalGradient(colors, -1, 1),
    stroke: "#FFFFFF33",
    strokeWidth: 0.3,
    children: [
      {
        path: "M-.6-.45H.2M-.3 0H.75M-.65 .45H-.1M.25 .45H.4",
        stroke: "#FFFFFF77",
        strokeWidth: 0.2,
      },
    ],
  };
}

function createSky(size) {
  const outerWindow = createWavyWindow(size, { inset: 8.5, spacing: 15, amplitude: 2 });
  const innerWindow = createWavyWindow(size, { inset: 10, spacing: 12, amplitude: 1.8 });
  return [
    {
      path: createBorderPath(size, innerWindow),
      // The next layer covers the rest of this one.
      clipPath: createRoundedWindow(size, { inset: 6.8, radius: 0 }),
      fill: createVerticalGradient(["#62D9FF", "#A07BFF", "#FF7AC6"], 0, size.height),
    },
    {
      path: createBorderPath(size, outerWindow),
      fill: createVerticalGradient(["#14104A", "#2E1C85", "#551F93"], 0, size.height),
    },
  ];
}

function createStarField(size) {
  const dots = listScatteredPoints(size, { inset: 4, spacing: 3.4, jitter: 3 }).map(
    (point, index) => ({
      ...point,
      path: CIRCLE_PATH,
      fill: "#FFFFFFBB",
      scale: getNoise(index, 0.12, 0.38),
    }),
  );
  const stars = listScatteredPoints(size, { inset: 4, spacing: 11, jitter: 1.8 }).map(
    ({ x, y }, index) => ({
      ...getCyclicValue(STARS, index),
      x,
      y,
      scale: getNoise(index, 1.1, 1.9),
    }),
  );
  return [...dots, ...stars];
}

export function createSpaceFrame(size) {
  const { width, height } = size;
  return [
    ...createSky(size),
    ...createStarField(size),
    { ...COMET, x: width * 0.6, y: 5, rotationDeg: 4 },
    { ...createPlanet(["#6FF0C8", "#1F9DD6"]), x: 6, y: height * 0.45, scale: 4.6 },
    { ...createPlanet(["#FFA3C8", "#E8467F"]), x: width - 5.5, y: height * 0.4, scale: 3.8 },
    { ...MOON, x: width - 12, y: height + 12 },
    { stickerId: "flying-saucer", x: width - 13, y: height - 24, edgeLength: 24 },
    { stickerId: "ringed-planet", x: width - 13, y: 12.5, edgeLength: 29, rotationDeg: 14 },
    { stickerId: "crescent-moon", x: 11, y: 11, edgeLength: 20, isMirrored: true },
    { stickerId: "rocket", x: 15, y: height - 18, edgeLength: 32, rotationDeg: -16 },
  ];
}
