import {
  createBorderPath,
  createRoundedWindow,
  createVerticalGradient,
  createWavePath,
  getCyclicValue,
  getNoise,
  listSteps,
  repeatRadially,
} from "./geometry";
import { CIRCLE_PATH } from "./motifs";

const SPRINKLE_COLORS = ["#FFFFFF", "#FFE14D", "#4DC3FF", "#8F63F2", "#4FE0A6"];
const BEAN_COLORS = ["#FF4F6B", "#FFD13D", "#3DD69A", "#4DB8FF", "#B07BFF"];
const ICING_DEPTH = 9.5;

function createWaffleBorder(size) {
  const { width, height } = size;
  const windowPath = createRoundedWindow(size, { inset: 7.5, radius: 6 });
  const borderPath = createBorderPath(size, windowPath);
  const grooves = listSteps(0, width + height, 6).map(
    (x) => `M${x} 0h1l${-height} ${height}h-1ZM${x - height} 0h1l${height} ${height}h-1Z`,
  );
  return [
    { path: borderPath, fill: "#F7C67C" },
    { path: grooves.join(""), clipPath: borderPath, fill: "#DB964A" },
    { path: windowPath, stroke: "#FFF3DC", strokeWidth: 1.2 },
  ];
}

/** Icing along the top edge. Its drips are longest at the two sides, clear of the subject. */
function createIcing({ width }) {
  const dripXs = listSteps(0, width, 10);
  const radius = dripXs[1] / 4;
  const drips = dripXs.map((x, index) => ({
    x,
    y: ICING_DEPTH + getNoise(index, 0.5, 5) + 14 * Math.abs((2 * x) / width - 1) ** 5,
  }));
  const arc = `a${radius} ${radius} 0 0`;
  const outline = drips.map(
    ({ y }) => `V${y}${arc} 0 ${2 * radius} 0V${ICING_DEPTH + 1}${arc} 1 ${2 * radius} 0`,
  );
  const path = `M${-radius} -1${outline.join("")}V-1Z`;
  const highlights = drips.map(({ x, y }) => `M${x - 1.3} ${y - 1}v1q0 .9 .7 1.2`);
  return [
    { path, fill: "#C93B7E", y: 0.7 },
    { path, fill: createVerticalGradient(["#FFB0D6", "#FF74B3"], 0, 16) },
    { path: highlights.join(""), stroke: "#FFFFFFAA", strokeWidth: 0.6 },
  ];
}

function createSprinkles({ width }) {
  return listSteps(2, width - 2, 3).map((x, index) => ({
    path: "M-.9 0H.9",
    stroke: getCyclicValue(SPRINKLE_COLORS, index),
    strokeWidth: 0.85,
    x,
    y: getCyclicValue([2.2, 5.6], index) + getNoise(index, -0.9, 0.9),
    rotationDeg: getNoise(index + 40, 0, 180),
  }));
}

function createChocolate(size) {
  const { width, height } = size;
  const beans = listSteps(4, width - 4, 6.5).map((x, index) => ({
    path: CIRCLE_PATH,
    fill: getCyclicValue(BEAN_COLORS, index),
    x,
    y: height - getCyclicValue([3.2, 4.8], index),
    scale: 2,
    children: [{ path: "M-.6-.15Q-.5-.5-.15-.6", stroke: "#FFFFFFBB", strokeWidth: 0.24 }],
  }));
  return [
    {
      path: createWavePath(size, { y: height - 9.5, baseY: height, amplitude: 1.1, spacing: 6.5 }),
      fill: createVerticalGradient(["#94573A", "#5C2F22"], height - 11, height),
    },
    ...beans,
  ];
}

function createPeppermint(color) {
  const swirl = { path: "M0 0Q-.4-.5 0-1A1 1 0 0 1 .56-.83Q0-.55 0 0Z", fill: color };
  return {
    path: CIRCLE_PATH,
    fill: "#FFFFFF",
    stroke: "#FFFFFF",
    strokeWidth: 0.26,
    children: repeatRadially(swirl, 6),
  };
}

export function createSweetsFrame(size) {
  const { width, height } = size;
  return [
    ...createWaffleBorder(size),
    ...createIcing(size),
    ...createSprinkles(size),
    { stickerId: "lollipop", x: 8, y: height - 25, edgeLength: 25, rotationDeg: 42 },
    { stickerId: "soft-ice-cream", x: width - 8, y: height - 28, edgeLength: 25, rotationDeg: 4 },
    ...createChocolate(size),
    { ...createPeppermint("#FF4F6B"), x: 5.5, y: height * 0.44, scale: 4.2 },
    { ...createPeppermint("#2FC98E"), x: width - 5, y: height * 0.5, scale: 3.6 },
    { stickerId: "candy", x: width - 7, y: height * 0.34, edgeLength: 15, rotationDeg: 12 },
    { stickerId: "strawberry", x: 10, y: 10, edgeLength: 19, rotationDeg: -20 },
    { stickerId: "doughnut", x: 14, y: height - 11.5, edgeLength: 24, rotationDeg: -10 },
    { stickerId: "cupcake", x: width - 15, y: height - 13, edgeLength: 27, rotationDeg: -6 },
  ];
}
