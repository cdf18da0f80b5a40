// Drawings that several frames share. Each is upright, and a path has a radius of about 1.
import { createEllipsePath, listSteps, repeatRadially } from "./geometry";

export const CIRCLE_PATH = createEllipsePath(0, 0, 1);

export const HEART_PATH = "M0 .9C-1.7-.2-.7-1.4 0-.5C.7-1.4 1.7-.2 0 .9Z";

export const SPARKLE_PATH = "M0-1Q.14-.14 1 0Q.14 .14 0 1Q-.14 .14-1 0Q-.14-.14 0-1Z";

export const STAR_PATH =
  "M0-1L.29-.4L.95-.31L.48 .15L.59 .81L0 .5L-.59 .81L-.48 .15L-.95-.31L-.29-.4Z";

/** A star with rounded points and a radius of about 1. */
export function createStar(color) {
  return { path: STAR_PATH, fill: color, stroke: color, strokeWidth: 0.3 };
}

/** A leaf 10 long, with its stalk at the origin. */
export function createLeaf(color) {
  return {
    path: "M0 0C-4-2-3.4-7 0-10C3.4-7 4-2 0 0Z",
    fill: color,
    children: [
      { path: "M0 0V-10C3.4-7 4-2 0 0Z", fill: "#003A2624" },
      {
        path: "M0 0V-8M-1.7-3.8L0-2.2L1.7-3.8M-1.3-6.2L0-4.8L1.3-6.2",
        stroke: "#F2FFD966",
        strokeWidth: 0.24,
      },
    ],
  };
}

/** A frond 30 long that curves to the right, with its stalk at the origin. */
export function createFrond(color) {
  const leafletPairs = listSteps(0.2, 1, 0.1).map((progress) => ({
    path: "M0 0Q-5 .6-8.5-4.5Q-3-4 0 0Q3-4 8.5-4.5Q5 .6 0 0Z",
    fill: color,
    x: 9 * progress ** 2,
    y: -36 * progress + 8 * progress ** 2,
    rotationDeg: 42 * progress ** 1.5,
    scale: 1.05 - 0.7 * progress ** 2,
  }));
  return {
    path: "M0 0Q0-18 9-28l1.4-1.5",
    stroke: color,
    strokeWidth: 0.7,
    children: leafletPairs,
  };
}

/** A five-petalled flower with a radius of 5. */
export function createBlossom({ petalColor, shadeColor }) {
  const petal = {
    path: "M0 0C-4.2-2.6-2.2-5.2 0-5.2C2.2-5.2 4.2-2.6 0 0Z",
    fill: petalColor,
    stroke: shadeColor,
    strokeWidth: 0.16,
    children: [{ path: "M0 0Q-1.3-2 0-3.4Q1.3-2 0 0Z", fill: shadeColor }],
  };
  return {
    children: [...repeatRadially(petal, 5), { path: CIRCLE_PATH, fill: "#FFE27A", scale: 1.25 }],
  };
}

/** A strip of striped tape, 26 by 7, with torn ends. */
export function createTape(color) {
  const stripes = listSteps(-11, 6, 4.25).map((x) => `M${x} 3.5l3-7h2l-3 7Z`);
  return {
    path: "M-13-3.5H13l-1 1.2l1 1.1l-1 1.2l1 1.2l-1 1.1l1 1.2H-13l1-1.2l-1-1.1l1-1.2l-1-1.2l1-1.1Z",
    fill: color,
    children: [{ path: stripes.join(""), fill: "#FFFFFF66" }],
  };
}
