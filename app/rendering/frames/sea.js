import {
  createBorderPath,
  createEllipsePath,
  createVerticalGradient,
  createWavePath,
  createWavyWindow,
  getNoise,
  listScatteredPoints,
  listSteps,
} from "./geometry";
import { CIRCLE_PATH, createStar } from "./motifs";

const SEAWEED_PATH = "M-1.4 0C-5-6 1-10-1.8-16C-4.4-22 1-25 0-32C5-26 .6-22 2.6-16C5-9-1-7 1.6 0Z";

const CORAL = {
  path: "M0 0V-14M0-3Q-6-4-6-11M-5-6.4Q-9-6.4-9.4-9M0-5Q5.6-6 5.6-13M4.8-8.4Q8.6-8 9-11M0-9Q-2.8-10-3-15",
  strokeWidth: 2,
};

const BUBBLE = {
  path: CIRCLE_PATH,
  fill: "#FFFFFF33",
  stroke: "#FFFFFFCC",
  strokeWidth: 0.13,
  children: [{ path: "M-.6-.1Q-.55-.55-.1-.6", stroke: "#FFFFFF", strokeWidth: 0.18 }],
};

const STARFISH = {
  ...createStar("#FF7A45"),
  children: [
    {
      path: "M0 0V-.6M0 0L.57-.19M0 0L.35 .49M0 0L-.35 .49M0 0L-.57-.19",
      stroke: "#FFD2A8",
      strokeWidth: 0.11,
    },
  ],
};

const SMALL_FISH = {
  path: "M3 0Q0-3.4-2.4-.4L-4-1.6V1.6L-2.4 .4Q0 3.4 3 0Z",
  fill: "#FFD53D",
  children: [{ path: createEllipsePath(1.4, -0.3, 0.35), fill: "#123A7A" }],
};

function createWater(size) {
  const windowPath = createWavyWindow(size, { inset: 7.5, spacing: 11, amplitude: 1.8 });
  return [
    { path: windowPath, stroke: "#C9F6FFAA", strokeWidth: 2.4 },
    {
      path: createBorderPath(size, windowPath),
      fill: createVerticalGradient(["#35CDF0", "#1B8FE3", "#1859C4"], 0, size.height),
    },
    {
      path: createWavePath(size, { y: 5, baseY: 0, amplitude: 1.1, spacing: 7 }),
      fill: "#8BE8FA",
    },
    {
      path: createWavePath(size, { y: 2.2, baseY: 0, amplitude: -0.9, spacing: 7 }),
      fill: "#F0FDFF",
    },
  ];
}

function createBubbles(size) {
  return listScatteredPoints(size, { inset: 6, spacing: 7, jitter: 3.4 }).map(
    ({ x, y }, index) => ({ ...BUBBLE, x, y, scale: getNoise(index, 0.7, 2.1) }),
  );
}

function createSand(size) {
  const { width, height } = size;
  const grains = listSteps(2, width - 2, 3).map((x, index) =>
    createEllipsePath(x, height - getNoise(index, 0.8, 4.8), getNoise(index + 50, 0.18, 0.42)),
  );
  return [
    {
      path: createWavePath(size, { y: height - 9, baseY: height, amplitude: 1.5, spacing: 20 }),
      fill: "#F2C572",
    },
    {
      path: createWavePath(size, { y: height - 6, baseY: height, amplitude: -1.3, spacing: 26 }),
      fill: "#FFE2A0",
    },
    { path: grains.join(""), fill: "#DDA650" },
  ];
}

export function createSeaFrame(size) {
  const { width, height } = size;
  return [
    ...createWater(size),
    ...createBubbles(size),
    { path: SEAWEED_PATH, fill: "#17B284", x: 3.5, y: height - 6, scale: 1.3 },
    { path: SEAWEED_PATH, fill: "#6FE08A", x: 9.5, y: height - 6, isMirrored: true },
    { path: SEAWEED_PATH, fill: "#6FE08A", x: width - 4, y: height - 6, scale: 1.15 },
    { path: SEAWEED_PATH, fill: "#17B284", x: width - 29, y: height - 6, scale: 0.5 },
    { ...CORAL, stroke: "#C58BFF", x: 30, y: height - 7, scale: 0.65 },
    { ...CORAL, stroke: "#FF9A6B", x: width - 13, y: height - 9, scale: 1.2 },
    ...createSand(size),
    { ...STARFISH, x: width * 0.45, y: height - 5.5, scale: 4, rotationDeg: -14 },
    { ...SMALL_FISH, x: 6, y: height * 0.38 },
    { ...SMALL_FISH, x: 11, y: height * 0.38 + 4.5, scale: 0.8 },
    { ...SMALL_FISH, x: 5, y: height * 0.38 + 8, scale: 0.7 },
    { stickerId: "dolphin", x: 13, y: 13, edgeLength: 26, isMirrored: true },
    { stickerId: "tropical-fish", x: width - 10, y: height * 0.3, edgeLength: 19, rotationDeg: 8 },
    { stickerId: "spiral-shell", x: width * 0.6, y: height - 5.5, edgeLength: 10 },
    { stickerId: "octopus", x: 15, y: height - 13, edgeLength: 25, rotationDeg: -6 },
    { stickerId: "crab", x: width - 15, y: height - 9, edgeLength: 19, rotationDeg: 6 },
  ];
}
