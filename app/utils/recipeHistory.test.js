import { EMPTY_RECIPE } from "./editRecipe";
import { createHistory, pushRecipe, redoChange, undoChange } from "./recipeHistory";

const SUNNY = { ...EMPTY_RECIPE, filterId: "sunny" };
const OCEAN = { ...EMPTY_RECIPE, filterId: "ocean" };
const initialHistory = createHistory(EMPTY_RECIPE);
const history = [SUNNY, OCEAN].reduce(pushRecipe, initialHistory);

test("undoChange restores the previous recipe", () => {
  expect(undoChange(history).present).toBe(SUNNY);
});

test("redoChange reverses undoChange", () => {
  expect(redoChange(redoChange(undoChange(undoChange(history))))).toEqual(history);
});

test("undoChange and redoChange do nothing at the ends of the history", () => {
  expect(undoChange(initialHistory)).toBe(initialHistory);
  expect(redoChange(history)).toBe(history);
});

test("pushRecipe drops the redo steps", () => {
  expect(pushRecipe(undoChange(history), EMPTY_RECIPE).future).toEqual([]);
});

test("pushRecipe adds no step for an equal recipe", () => {
  expect(pushRecipe(history, { ...OCEAN })).toBe(history);
});
