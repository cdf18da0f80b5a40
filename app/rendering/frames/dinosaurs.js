import {
  createBorderPath,
  createEllipsePath,
  createRoundedWindow,
  createVerticalGradient,
  createWavePath,
  getCyclicValue,
  getNoise,
  listEdgePoints,
  listSteps,
} from "./geometry";
import { createFrond } from "./motifs";

const BORDER_WIDTH = 7.5;
const SPIKE_PATH = "M-3.2 .5Q-2-2.2-.5-3.2Q0-3.5 .5-3.2Q2-2.2 3.2 .5Z";
const FOOTPRINT_PATH =
  "M0 1.9C-1.3 1.9-2.2-.1-2.1-1.4Q-1.1-1-.7-.2Q-.7-1.6 0-2.5Q.7-1.6 .7-.2Q1.1-1 2.1-1.4C2.2-.1 1.3 1.9 0 1.9Z";

const VOLCANO = {
  children: [
    {
      path: [
        createEllipsePath(0, -28.5, 2.6),
        createEllipsePath(-2.6, -32.5, 3.4),
        createEllipsePath(2, -34, 4),
        createEllipsePath(-1.6, -37, 3.2),
      ].join(""),
      fill: createVerticalGradient(["#FFFFFF", "#D9CBE3"], -40, -26),
    },
    { path: "M-21 0Q-9-11-5-25H5Q9-11 21 0Z", fill: "#8A5A66" },
    { path: "M7 0Q3-12 2-25H5Q9-11 21 0Z", fill: "#6E4457" },
    {
      path: "M-5-25Q0-27.5 5-25L7.4-18Q5.6-15.6 4-19C3-21 3-13 .6-13C-2-13-.6-21-2.8-20C-4-19-5-14.6-7.8-17Z",
      fill: createVerticalGradient(["#FFD23D", "#FF4E3A"], -27, -15),
    },
  ],
};

const EGG = {
  path: "M0 0C-5 0-3.6-8.4 0-8.4C3.6-8.4 5 0 0 0Z",
  fill: createVerticalGradient(["#FFFDF2", "#F5DFB0"], -8, 0),
  children: [
    {
      path: [
        createEllipsePath(-0.9, -5.8, 0.8),
        createEllipsePath(1.4, -3.6, 1),
        createEllipsePath(-1.4, -2.2, 0.7),
      ].join(""),
      fill: "#4CC9B0",
    },
  ],
};

const WINGS_PATH =
  "M0 1L-6-3.4Q-11-2-14 4Q-11 2.6-8.6 4.4Q-5.6 3-2 6H2Q5.6 3 8.6 4.4Q11 2.6 14 4Q11-1.4 6-2.4Z";
const BODY_PATH = [
  createEllipsePath(0, 3.4, 2.6, 4.2),
  createEllipsePath(0.6, -3.4, 3.1),
  "M-1.6-2.6Q-3-6-5.6-8.4Q-1.6-8.4 1.6-6.2Z",
].join("");
const BEAK_PATH = "M2.8-5.2Q7-6 10.4-5Q7-2.6 2.6-1.8Z";

const PTEROSAUR = {
  children: [
    { path: WINGS_PATH + BODY_PATH + BEAK_PATH, stroke: "#FFFFFF", strokeWidth: 1.5 },
    { path: WINGS_PATH, fill: createVerticalGradient(["#A583FA", "#E0B8FF"], -3, 5) },
    { path: "M-8.4 3.6L-6-2.8L0 1.6L6-1.8L8.4 3.6", stroke: "#8A63E8", strokeWidth: 0.5 },
    { path: BODY_PATH, fill: createVerticalGradient(["#9D7AF5", "#7450DB"], -8, 8) },
    { path: BEAK_PATH, fill: "#FFC13D" },
    { path: createEllipsePath(0.2, 4.2, 1.4, 2.5), fill: "#E9DAFF" },
    { path: createEllipsePath(0.9, -4, 1.15), fill: "#FFFFFF" },
    { path: createEllipsePath(1.2, -4, 0.65), fill: "#2B1B57" },
  ],
};

function createSpikedBorder(size) {
  const windowPath = createRoundedWindow(size, { inset: BORDER_WIDTH, radius: 5 });
  const spikes = listEdgePoints(size, { inset: BORDER_WIDTH, spacing: 6.6 }).map(
    (point, index) => ({
      ...point,
      path: SPIKE_PATH,
      fill: getCyclicValue(["#1FB58F", "#7ADB6A"], index),
    }),
  );
  return [
    ...spikes,
    {
      path: createBorderPath(size, windowPath),
      fill: createVerticalGradient(["#FF8A3D", "#FFB13D", "#FFD466"], 0, size.height),
    },
    { path: windowPath, stroke: "#FFF0C2", strokeWidth: 0.7 },
  ];
}

function createFootprints(size) {
  return listEdgePoints(size, { inset: BORDER_WIDTH / 2, spacing: 7 }).map((point, index) => ({
    ...point,
    children: [
      {
        path: FOOTPRINT_PATH,
        fill: "#A8431A99",
        y: getCyclicValue([-1, 1.2], index),
        rotationDeg: -90,
        scale: 0.85,
      },
    ],
  }));
}

function createGround(size) {
  const { width, height } = size;
  const tufts = listSteps(4, width - 4, 7).map(
    (x, index) => `M${x} ${height - getNoise(index, 2.4, 4.6)}l.8 1.4l.3-2l.4 2l.9-1.3`,
  );
  return [
    {
      path: createWavePath(size, { y: height - 10.5, baseY: height, amplitude: 1.4, spacing: 30 }),
      fill: "#8CD456",
    },
    {
      path: createWavePath(size, { y: height - 6.5, baseY: height, amplitude: -1.3, spacing: 22 }),
      fill: "#3FA856",
    },
    { path: tufts.join(""), stroke: "#A6E56C", strokeWidth: 0.4 },
  ];
}

export function createDinosaursFrame(size) {
  const { width, height } = size;
  return [
    ...createSpikedBorder(size),
    ...createFootprints(size),
    { ...createFrond("#17925F"), x: width + 1, y: -2, rotationDeg: 205, isMirrored: true },
    { ...createFrond("#5CC653"), x: width + 2, y: -1, rotationDeg: 238 },
    { ...PTEROSAUR, x: 17, y: 12, rotationDeg: -16, scale: 1.05 },
    { ...VOLCANO, x: width - 9, y: height - 9 },
    { stickerId: "palm-tree", x: 8, y: height - 27, edgeLength: 32, rotationDeg: 5 },
    ...createGround(size),
    { ...EGG, x: width / 2 - 4, y: height - 3, rotationDeg: -14 },
    { ...EGG, x: width / 2 + 1, y: height - 2.4, rotationDeg: 12, scale: 0.8 },
    { stickerId: "t-rex", x: 18, y: height - 14.5, edgeLength: 31, isMirrored: true },
    { stickerId: "sauropod", x: width - 23, y: height - 13, edgeLength: 27 },
  ];
}
