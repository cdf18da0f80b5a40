import {
  createBorderPath,
  createRoundedWindow,
  createVerticalGradient,
  getCyclicValue,
  listScatteredPoints,
  listSteps,
} from "./geometry";
import { CIRCLE_PATH, STAR_PATH } from "./motifs";

const COLORS = ["#FFC933", "#35B6FF", "#FF4F6B", "#2FD394", "#9670FF"];
const CONFETTI_PATHS = [CIRCLE_PATH, "M-1.2-.6H1.2V.6H-1.2Z", STAR_PATH, "M0-1.1L1.1 .8H-1.1Z"];
const STRIPE_WIDTH = 5.5;
const BUNTING_SAG = 7;

const STREAMER = {
  path: "M0 0C5 2 4 7 0 6C-3 5 1 2 2.4 8C3.4 13-2 15-2 12.4C-2 10 3 13 1 20",
  strokeWidth: 1.1,
};

function createStripedBorder(size) {
  const windowPath = createRoundedWindow(size, { inset: 6.5, radius: 5 });
  const borderPath = createBorderPath(size, windowPath);
  const stripes = listSteps(0, size.width + size.height, 2 * STRIPE_WIDTH).map(
    (x) => `M${x} 0h${STRIPE_WIDTH}l${-size.height} ${size.height}h${-STRIPE_WIDTH}Z`,
  );
  return [
    { path: borderPath, fill: "#FFF4F9" },
    { path: stripes.join(""), clipPath: borderPath, fill: "#FF8FC7" },
    { path: windowPath, stroke: "#FFFFFF", strokeWidth: 1.1 },
  ];
}

/** One parabolic span of bunting, from the origin to (`spanWidth`, 0). */
function createBuntingSpan(spanWidth) {
  const flags = listSteps(0.1, 0.9, 0.2).map((progress, index) => ({
    path: "M-4 0H4L.5 8.2Q0 9.2-.5 8.2Z",
    fill: getCyclicValue(COLORS, index),
    x: spanWidth * progress,
    y: 4 * BUNTING_SAG * progress * (1 - progress),
    rotationDeg: (Math.atan2(4 * BUNTING_SAG * (1 - 2 * progress), spanWidth) * 180) / Math.PI,
    children: [
      { path: "M-4 0H4L3.5 1.2H-3.5Z", fill: "#00000018" },
      {
        path: getCyclicValue([STAR_PATH, CIRCLE_PATH], index),
        fill: "#FFFFFF",
        y: 3.5,
        scale: 1.2,
      },
    ],
  }));
  const cord = `M0 0Q${spanWidth / 2} ${2 * BUNTING_SAG} ${spanWidth} 0`;
  return { children: [...flags, { path: cord, stroke: "#6B4BD6", strokeWidth: 0.6 }] };
}

function createBunting({ width }) {
  const anchorXs = listSteps(0, width, 48);
  const span = createBuntingSpan(anchorXs[1]);
  return anchorXs.slice(0, -1).map((x) => ({ ...span, x, y: 0.8 }));
}

function createBalloon(colors) {
  return {
    children: [
      { path: "M0 8C-2 14 2 20 0 42", stroke: "#6B4BD6", strokeWidth: 0.35 },
      {
        path: "M0 7.4C-4 6.6-6.2 2.4-6.2-1A6.2 6.4 0 0 1 6.2-1C6.2 2.4 4 6.6 0 7.4l1.2 1.5h-2.4Z",
        fill: createVerticalGradient(colors, -7, 8),
      },
      { path: "M-4.2-1.6Q-3.9-4.6-1.2-5.3", stroke: "#FFFFFFAA", strokeWidth: 1.1 },
    ],
  };
}

function createConfetti(size) {
  return listScatteredPoints(size, { inset: 8.5, spacing: 5.5, jitter: 4 }).map((point, index) => ({
    ...point,
    path: getCyclicValue(CONFETTI_PATHS, index),
    fill: getCyclicValue(COLORS, index),
    scale: 1.25,
  }));
}

export function createPartyFrame(size) {
  const { width, height } = size;
  return [
    ...createStripedBorder(size),
    ...createConfetti(size),
    { ...STREAMER, stroke: "#35B6FF", x: 4, y: 11 },
    { ...STREAMER, stroke: "#FFC933", x: width - 4, y: 11, scale: 1.2, isMirrored: true },
    ...createBunting(size),
    { ...createBalloon(["#7AD6FF", "#1E90F0"]), x: 7, y: height - 38, rotationDeg: -1 },
    { ...createBalloon(["#FFE066", "#FFA51F"]), x: 15.5, y: height - 28, rotationDeg: 16 },
    { ...createBalloon(["#FF8293", "#EE2D58"]), x: 6, y: height - 23, rotationDeg: -6 },
    { stickerId: "party-popper", x: 14, y: height - 10, edgeLength: 21, rotationDeg: 8 },
    { stickerId: "wrapped-gift", x: width - 30, y: height - 8.5, edgeLength: 17, rotationDeg: -9 },
    { stickerId: "birthday-cake", x: width - 14, y: height - 14, edgeLength: 28 },
  ];
}
