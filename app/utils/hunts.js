import { colors } from "../theme";

export const COLOR_HUNT_ID = "colors";

const CELL_COLORS = [
  colors.danger,
  colors.success,
  colors.blue,
  colors.accent,
  colors.pink,
  colors.violet,
];

function createPrompts(picturesByPromptId) {
  return Object.entries(picturesByPromptId).map(([id, picture], index) => ({
    id,
    picture,
    color: CELL_COLORS[index],
  }));
}

// No prompt may send a child towards roads, water, heights, kitchens or strangers.
export const HUNTS = [
  {
    id: COLOR_HUNT_ID,
    picture: "rainbow",
    color: colors.pink,
    frameId: "rainbow",
    prompts: createPrompts({
      red: "red-apple",
      green: "frog",
      blue: "blue-heart",
      yellow: "banana",
      pink: "pig-face",
      purple: "grapes",
    }),
  },
  {
    id: "shapes",
    picture: "puzzle-piece",
    color: colors.blue,
    frameId: "space",
    prompts: createPrompts({
      triangle: "red-triangle",
      stripes: "zebra",
      square: "blue-square",
      circle: "orange-circle",
      heart: "red-heart",
      star: "star",
    }),
  },
  {
    id: "outdoors",
    picture: "deciduous-tree",
    color: colors.success,
    frameId: "flowers",
    prompts: createPrompts({
      flower: "tulip",
      tree: "deciduous-tree",
      cloud: "cloud",
      leaf: "fallen-leaf",
      stone: "rock",
      grass: "seedling",
    }),
  },
  {
    id: "home",
    picture: "house",
    color: colors.violet,
    frameId: "sweets",
    prompts: createPrompts({
      teddy: "teddy-bear",
      sock: "socks",
      book: "open-book",
      chair: "chair",
      shoe: "running-shoe",
      ball: "soccer-ball",
    }),
  },
  {
    id: "faces",
    picture: "face-with-tongue",
    color: colors.accent,
    frameId: "party",
    prompts: createPrompts({
      happy: "grinning-face",
      silly: "face-with-tongue",
      sleepy: "sleeping-face",
      surprised: "astonished-face",
      wink: "winking-face",
      grumpy: "angry-face",
    }),
  },
];

export function getHunt(huntId) {
  return HUNTS.find((hunt) => hunt.id === huntId);
}
