import {
  addSticker,
  addStroke,
  areRecipesEqual,
  EMPTY_RECIPE,
  getRemainingPointCount,
  listEditUsageEvents,
  MAX_POINT_COUNT,
  MAX_STICKER_COUNT,
  removeSticker,
  replaceSticker,
} from "./editRecipe";
import { createSticker } from "./stickerGeometry";

const CROWN = createSticker("crown", 0);
const RIBBON = createSticker("ribbon", 1);

function createStroke(pointCount) {
  return { color: "#FF0000", width: 0.03, points: Array(pointCount * 2).fill(0.5) };
}

describe("stickers", () => {
  test("addSticker puts the sticker on top", () => {
    expect(addSticker(addSticker(EMPTY_RECIPE, CROWN), RIBBON).stickers).toEqual([CROWN, RIBBON]);
  });

  test("addSticker returns the same recipe at MAX_STICKER_COUNT", () => {
    const recipe = { ...EMPTY_RECIPE, stickers: Array(MAX_STICKER_COUNT).fill(CROWN) };
    expect(addSticker(recipe, RIBBON)).toBe(recipe);
  });

  test("replaceSticker keeps the layer order", () => {
    const movedCrown = { ...CROWN, x: 0.2 };
    const recipe = { ...EMPTY_RECIPE, stickers: [CROWN, RIBBON] };
    expect(replaceSticker(recipe, 0, movedCrown).stickers).toEqual([movedCrown, RIBBON]);
  });

  test("removeSticker removes only the sticker at the index", () => {
    const recipe = { ...EMPTY_RECIPE, stickers: [CROWN, RIBBON, CROWN] };
    expect(removeSticker(recipe, 0).stickers).toEqual([RIBBON, CROWN]);
  });
});

describe("strokes", () => {
  test("addStroke truncates the stroke that crosses MAX_POINT_COUNT", () => {
    const almostFull = addStroke(EMPTY_RECIPE, createStroke(MAX_POINT_COUNT - 3));
    const recipe = addStroke(almostFull, createStroke(10));

    expect(recipe.strokes[1]).toEqual(createStroke(3));
    expect(getRemainingPointCount(recipe)).toBe(0);
  });

  test("addStroke returns the same recipe at MAX_POINT_COUNT", () => {
    const recipe = addStroke(EMPTY_RECIPE, createStroke(MAX_POINT_COUNT));
    expect(addStroke(recipe, createStroke(1))).toBe(recipe);
  });
});

describe("areRecipesEqual", () => {
  test("is true after a sticker is added and removed", () => {
    const recipe = removeSticker(addSticker(EMPTY_RECIPE, CROWN), 0);
    expect(areRecipesEqual(EMPTY_RECIPE, recipe)).toBe(true);
  });

  test.each([
    ["filterId", "sunny"],
    ["frameId", "space"],
    ["stickers", [CROWN]],
    ["strokes", [createStroke(1)]],
  ])("is false when %s differs", (field, value) => {
    expect(areRecipesEqual(EMPTY_RECIPE, { ...EMPTY_RECIPE, [field]: value })).toBe(false);
  });
});

describe("listEditUsageEvents", () => {
  const recipe = {
    filterId: "sunny",
    stickers: [CROWN, RIBBON],
    strokes: [createStroke(1), createStroke(2)],
    frameId: "space",
  };

  test("counts each sticker, and every other tool once", () => {
    expect(Object.fromEntries(listEditUsageEvents(EMPTY_RECIPE, recipe))).toEqual({
      edit_saved: 1,
      filter_applied: 1,
      sticker_added: 2,
      drawing_added: 1,
      frame_applied: 1,
    });
  });

  test("omits what the base recipe already had", () => {
    const events = listEditUsageEvents(recipe, { ...recipe, frameId: "snow", stickers: [] });
    expect(Object.fromEntries(events)).toEqual({ edit_saved: 1, frame_applied: 1 });
  });
});
