import { colors } from "../../theme";

const PIECE_COUNT = 42;
const COLORS = [
  colors.accent,
  colors.danger,
  colors.success,
  colors.blue,
  colors.violet,
  colors.pink,
];
const SHAPES = [
  { width: 12, height: 20, borderRadius: 3 },
  { width: 13, height: 13, borderRadius: 7 },
  { width: 9, height: 22, borderRadius: 3 },
  { width: 14, height: 14, borderRadius: 3 },
  { width: 10, height: 10, borderRadius: 5 },
];

// Multiples of these two irrational numbers scatter evenly over a square (the R2 sequence).
const SCATTER_STEP = { x: 0.7548776662, y: 0.569840291 };

function createFallKeyframes({ driftX, spinDegrees }) {
  const createTransform = (progress, translateY, scale) => [
    { translateX: driftX * progress },
    { translateY },
    { rotate: `${spinDegrees * progress}deg` },
    { scale },
  ];

  return {
    from: {
      opacity: 0,
      transform: createTransform(0, 160, 0.3),
      animationTimingFunction: "ease-out",
    },
    "25%": {
      opacity: 1,
      transform: createTransform(0.3, 0, 1),
      animationTimingFunction: "ease-in",
    },
    "80%": { opacity: 1 },
    to: { opacity: 0, transform: createTransform(1, 200, 0.9) },
  };
}

const FALLS = [
  { driftX: -48, spinDegrees: -520 },
  { driftX: 20, spinDegrees: 380 },
  { driftX: -16, spinDegrees: 240 },
  { driftX: 52, spinDegrees: -440 },
].map(createFallKeyframes);

/** Each piece has a static `appearance` and a `fall` animation. Any prefix is evenly scattered. */
export const CONFETTI_PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => ({
  appearance: {
    ...SHAPES[index % SHAPES.length],
    backgroundColor: COLORS[index % COLORS.length],
    left: `${((index * SCATTER_STEP.x) % 1) * 98}%`,
    top: `${12 + ((index * SCATTER_STEP.y) % 1) * 50}%`,
  },
  fall: {
    animationName: FALLS[index % FALLS.length],
    animationDuration: 1200 + (index % 7) * 80,
  },
}));
