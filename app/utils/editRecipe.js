export const MAX_STICKER_COUNT = 200;
export const MAX_POINT_COUNT = 50_000;

export const EMPTY_RECIPE = { filterId: null, stickers: [], strokes: [], frameId: null };

export function canAddSticker(recipe) {
  return recipe.stickers.length < MAX_STICKER_COUNT;
}

export function addSticker(recipe, sticker) {
  return canAddSticker(recipe) ? { ...recipe, stickers: [...recipe.stickers, sticker] } : recipe;
}

export function replaceSticker(recipe, stickerIndex, replacement) {
  const stickers = recipe.stickers.map((sticker, index) =>
    index === stickerIndex ? replacement : sticker,
  );
  return { ...recipe, stickers };
}

export function removeSticker(recipe, stickerIndex) {
  return { ...recipe, stickers: recipe.stickers.filter((_, index) => index !== stickerIndex) };
}

export function getRemainingPointCount(recipe) {
  const pointCount = recipe.strokes.reduce((sum, { points }) => sum + points.length / 2, 0);
  return Math.max(0, MAX_POINT_COUNT - pointCount);
}

/** Appends as many points of `stroke` as MAX_POINT_COUNT allows. */
export function addStroke(recipe, stroke) {
  const points = stroke.points.slice(0, getRemainingPointCount(recipe) * 2);
  if (points.length === 0) return recipe;
  return { ...recipe, strokes: [...recipe.strokes, { ...stroke, points }] };
}

function haveSameElements(first, second) {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}

/** Stickers and strokes are never mutated, so they are compared by identity. */
export function areRecipesEqual(first, second) {
  return (
    first.filterId === second.filterId &&
    first.frameId === second.frameId &&
    haveSameElements(first.stickers, second.stickers) &&
    haveSameElements(first.strokes, second.strokes)
  );
}

/** Returns the `[counterKey, amount]` pairs for saving `recipe`, which began as `baseRecipe`. */
export function listEditUsageEvents(baseRecipe, recipe) {
  const countNewPreset = (field) => (recipe[field] && recipe[field] !== baseRecipe[field] ? 1 : 0);
  return [
    ["edit_saved", 1],
    ["filter_applied", countNewPreset("filterId")],
    ["sticker_added", recipe.stickers.length - baseRecipe.stickers.length],
    [
      "drawing_added",
      recipe.strokes.some((stroke) => !baseRecipe.strokes.includes(stroke)) ? 1 : 0,
    ],
    ["frame_applied", countNewPreset("frameId")],
  ].filter(([, amount]) => amount > 0);
}
