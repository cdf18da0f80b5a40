import { areRecipesEqual } from "./editRecipe";

export function createHistory(recipe) {
  return { past: [], present: recipe, future: [] };
}

/** Makes `recipe` the present and drops the redo steps. An equal recipe adds no step. */
export function pushRecipe(history, recipe) {
  if (areRecipesEqual(history.present, recipe)) return history;
  return { past: [...history.past, history.present], present: recipe, future: [] };
}

export function undoChange(history) {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return { past: past.slice(0, -1), present: past.at(-1), future: [present, ...future] };
}

export function redoChange(history) {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}
