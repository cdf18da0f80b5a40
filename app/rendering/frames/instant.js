import {
  createBorderPath,
  createEllipsePath,
  createRectPath,
  createVerticalGradient,
  repeatRadially,
} from "./geometry";
import { createTape, HEART_PATH, STAR_PATH } from "./motifs";

const MARGIN = 6;
const CAPTION_HEIGHT = 20;
const PEN_WIDTH = 0.8;

const SUN_DOODLE = {
  path: createEllipsePath(0, 0, 3.8),
  fill: "#FFE27A",
  stroke: "#FFA51F",
  strokeWidth: PEN_WIDTH,
  children: [
    ...repeatRadially({ path: "M0-5.3V-6.8", stroke: "#FFA51F", strokeWidth: PEN_WIDTH }, 10),
    { path: "M-1.3-1.1v.5M1.3-1.1v.5M-1.6 1Q0 2.6 1.6 1", stroke: "#7A4B1E", strokeWidth: 0.6 },
  ],
};

const RAINBOW_DOODLE = {
  children: ["#FF5F6D", "#FFC13D", "#3DD08F", "#4DB8FF"].map((stroke, index) => {
    const radius = 8 - 1.6 * index;
    return {
      path: `M${-radius} 0A${radius} ${radius} 0 0 1 ${radius} 0`,
      stroke,
      strokeWidth: 1.2,
    };
  }),
};

function createOutlineDoodle({ path, fill, stroke, scale }) {
  return { path, fill, stroke, strokeWidth: PEN_WIDTH / scale, scale };
}

const HEART_DOODLE = createOutlineDoodle({
  path: HEART_PATH,
  fill: "#FFD0E4",
  stroke: "#FF5F9E",
  scale: 4,
});

const STAR_DOODLE = createOutlineDoodle({
  path: STAR_PATH,
  fill: "#E2D9FF",
  stroke: "#8A6AF0",
  scale: 4.2,
});

export function createInstantFrame(size) {
  const { width, height } = size;
  const captionY = height - CAPTION_HEIGHT / 2;
  const windowPath = createRectPath({
    x: MARGIN,
    y: MARGIN,
    width: width - 2 * MARGIN,
    height: height - MARGIN - CAPTION_HEIGHT,
    radius: 1,
  });
  return [
    { path: windowPath, stroke: "#00000018", strokeWidth: 1.8 },
    { path: windowPath, stroke: "#00000030", strokeWidth: 0.7 },
    {
      path: createBorderPath(size, windowPath),
      fill: createVerticalGradient(["#FFFFFF", "#FBF3E4"], 0, height),
    },
    { ...createTape("#4FD9C0EE"), x: 9, y: 7.5, rotationDeg: -40 },
    { ...createTape("#FF8FC7EE"), x: width - 9, y: 7.5, rotationDeg: 40 },
    { ...SUN_DOODLE, x: width * 0.14, y: captionY, rotationDeg: -8 },
    { ...HEART_DOODLE, x: width * 0.305, y: captionY + 0.5, rotationDeg: -12 },
    { ...RAINBOW_DOODLE, x: width * 0.49, y: captionY + 4, rotationDeg: 3 },
    { ...STAR_DOODLE, x: width * 0.67, y: captionY + 0.5, rotationDeg: 12 },
    {
      stickerId: "sparkling-heart",
      x: width - 14,
      y: height - 17,
      edgeLength: 24,
      rotationDeg: 14,
    },
  ];
}
