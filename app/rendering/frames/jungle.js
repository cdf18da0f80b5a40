import {
  createBorderPath,
  createRoundedWindow,
  getCyclicValue,
  getNoise,
  listEdgePoints,
  listSteps,
} from "./geometry";
import { createBlossom, createFrond, createLeaf } from "./motifs";

const BACK_LEAVES = ["#0F7A4D", "#148C5E", "#0C6B4A"].map(createLeaf);
const FRONT_LEAVES = ["#3DBE5B", "#86D647", "#22A866", "#5CCB4E"].map(createLeaf);
const RED_BLOSSOM = createBlossom({ petalColor: "#FF5F6D", shadeColor: "#D62F57" });
const ORANGE_BLOSSOM = createBlossom({ petalColor: "#FFAE34", shadeColor: "#F07A1A" });

const VINE = {
  path: "M-20 0Q0 20 20 0",
  stroke: "#7A9A2E",
  strokeWidth: 1,
  children: listSteps(0.2, 0.8, 0.1).map((progress, index) => ({
    ...getCyclicValue(FRONT_LEAVES, index),
    x: 40 * progress - 20,
    y: 40 * progress * (1 - progress),
    rotationDeg: 140 - 100 * progress + getCyclicValue([55, -55], index),
    scale: 0.48,
  })),
};

function createFoliage(size, { leaves, inset, spacing, scale }) {
  return listEdgePoints(size, { inset, spacing }).map((point, index) => ({
    ...getCyclicValue(leaves, index),
    ...point,
    rotationDeg: point.rotationDeg + getNoise(index, -55, 55),
    scale: scale * getNoise(index + 100, 0.8, 1.2),
  }));
}

export function createJungleFrame(size) {
  const { width, height } = size;
  const lightFrond = createFrond("#9BE04F");
  const darkFrond = createFrond("#1FAE6B");
  const windowPath = createRoundedWindow(size, { inset: 6, radius: 12 });
  return [
    { path: createBorderPath(size, windowPath), fill: "#08452F" },
    { ...VINE, x: width * 0.48, y: 3 },
    ...createFoliage(size, { leaves: BACK_LEAVES, inset: 1, spacing: 6.5, scale: 1.15 }),
    ...createFoliage(size, { leaves: FRONT_LEAVES, inset: -1, spacing: 7.5, scale: 0.98 }),
    { ...darkFrond, x: 3, y: height - 12, rotationDeg: -4 },
    { ...lightFrond, x: 12, y: height - 6, rotationDeg: 62 },
    { ...lightFrond, x: width - 3, y: height - 10, rotationDeg: 4, isMirrored: true },
    { ...darkFrond, x: width - 10, y: height - 6, rotationDeg: -62, isMirrored: true },
    { ...RED_BLOSSOM, x: 6, y: height * 0.42, rotationDeg: 15 },
    { ...ORANGE_BLOSSOM, x: width - 6, y: height * 0.48, scale: 0.9 },
    { ...ORANGE_BLOSSOM, x: 27, y: 6, scale: 0.75 },
    { ...RED_BLOSSOM, x: width * 0.52, y: height - 5.5, scale: 0.85 },
    { stickerId: "monkey-face", x: 13, y: 12, edgeLength: 24, rotationDeg: -14 },
    { stickerId: "parrot", x: width - 12, y: 15, edgeLength: 28 },
    { stickerId: "lion", x: 14, y: height - 14, edgeLength: 26, rotationDeg: -8 },
    { stickerId: "tiger-face", x: width - 13, y: height - 13, edgeLength: 23, rotationDeg: 10 },
  ];
}
