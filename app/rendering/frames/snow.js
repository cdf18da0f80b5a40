import {
  createBorderPath,
  createRoundedWindow,
  createVerticalGradient,
  createWavePath,
  getCyclicValue,
  getNoise,
  listScatteredPoints,
  listSteps,
  repeatRadially,
} from "./geometry";
import { CIRCLE_PATH } from "./motifs";

const SNOWFLAKE = {
  children: repeatRadially(
    {
      path: "M0-3V3M-.9-2.6L0-1.7L.9-2.6M-.9 2.6L0 1.7L.9 2.6",
      stroke: "#FFFFFF",
      strokeWidth: 0.4,
    },
    3,
  ),
};

const ICICLE = {
  path: "M-2.4 0L-.3 10Q0 10.8 .3 10L2.4 0Z",
  fill: "#E3F6FF",
  children: [{ path: "M.4 0L0 10.4L.3 10L2.4 0Z", fill: "#A5DBFA" }],
};

const FIR_TIER = {
  path: "M0-10Q3-4 8 0Q0 2.6-8 0Q-3-4 0-10Z",
  fill: "#1E9A82",
  children: [
    { path: "M0-10Q3-4 8 0Q4 1.3 0 1.3Z", fill: "#147868" },
    {
      path: "M-7.6 0Q-5.6 1.8-3.8 .6Q-2 2.2 0 1Q2 2.2 3.8 .6Q5.6 1.8 7.6 0",
      stroke: "#FFFFFF",
      strokeWidth: 1.2,
    },
  ],
};

const FIR_TREE = {
  path: "M-1.2 0V-5H1.2V0Z",
  fill: "#7A4B3A",
  children: [
    { ...FIR_TIER, y: -5 },
    { ...FIR_TIER, y: -10.5, scale: 0.8 },
    { ...FIR_TIER, y: -15.5, scale: 0.58 },
  ],
};

function createIcicles({ width }) {
  return listSteps(2, width - 2, 4.2).map((x, index) => ({
    ...ICICLE,
    x,
    y: 6.5,
    scale: getCyclicValue([1, 0.62, 0.85, 0.55], index) * getNoise(index, 0.85, 1.15),
  }));
}

function createSnowfall(size) {
  const dots = listScatteredPoints(size, { inset: 7, spacing: 3.6, jitter: 6 }).map(
    (point, index) => ({
      ...point,
      path: CIRCLE_PATH,
      fill: "#FFFFFFDD",
      scale: getNoise(index, 0.25, 0.7),
    }),
  );
  const flakes = listScatteredPoints(size, { inset: 3.8, spacing: 11, jitter: 0.8 }).map(
    (point, index) => ({ ...SNOWFLAKE, ...point, scale: getCyclicValue([0.95, 0.62], index) }),
  );
  return [...dots, ...flakes];
}

export function createSnowFrame(size) {
  const { width, height } = size;
  const windowPath = createRoundedWindow(size, { inset: 7.8, radius: 7 });
  return [
    { path: windowPath, stroke: "#FFFFFF55", strokeWidth: 3.4 },
    {
      path: createBorderPath(size, windowPath),
      fill: createVerticalGradient(["#5A8DEE", "#74BDF7", "#A9E2FF"], 0, height),
    },
    { path: windowPath, stroke: "#FFFFFF", strokeWidth: 0.8 },
    ...createSnowfall(size),
    ...createIcicles(size),
    {
      path: createWavePath(size, { y: 7.8, baseY: 0, amplitude: -0.8, spacing: 7 }),
      fill: "#C4E6FD",
    },
    { path: createWavePath(size, { y: 5, baseY: 0, amplitude: -1, spacing: 7 }), fill: "#FFFFFF" },
    {
      path: createWavePath(size, { y: height - 11, baseY: height, amplitude: 2, spacing: 32 }),
      fill: "#CFE6FB",
    },
    { ...FIR_TREE, x: width - 8, y: height - 7, scale: 1.45 },
    { ...FIR_TREE, x: width - 31, y: height - 6, scale: 0.7 },
    { ...FIR_TREE, x: 29, y: height - 6, scale: 0.8 },
    {
      path: createWavePath(size, { y: height - 7, baseY: height, amplitude: 1.4, spacing: 20 }),
      fill: createVerticalGradient(["#FFFFFF", "#E8F3FF"], height - 7, height),
    },
    { stickerId: "snowflake", x: 10, y: 11, edgeLength: 19, rotationDeg: 12 },
    { stickerId: "snowflake", x: width - 8, y: 9, edgeLength: 14, rotationDeg: -10 },
    { stickerId: "snowman-without-snow", x: 14, y: height - 16.5, edgeLength: 33 },
    { stickerId: "penguin", x: width - 19, y: height - 11, edgeLength: 21, rotationDeg: 6 },
  ];
}
