import * as v from "valibot";
import { createRecordRepository, serializeRecord } from "./recordRepository";
import { recipeSchema } from "./schemas";

const RECIPE_KEY_PREFIX = "recipe:";

const storedRecipeSchema = v.object({ mediaId: v.string(), ...recipeSchema.entries });

function getRecipeKey(mediaId) {
  return `${RECIPE_KEY_PREFIX}${mediaId}`;
}

/** Resolves with null for a missing, corrupt or unreadable recipe. */
export function readRecipe(keyValueStore, mediaId) {
  const key = getRecipeKey(mediaId);
  return createRecordRepository({ keyValueStore, key, schema: recipeSchema }).read();
}

export async function writeRecipe(keyValueStore, mediaId, recipe) {
  const text = serializeRecord(storedRecipeSchema, { ...recipe, mediaId });
  await keyValueStore.setItem(getRecipeKey(mediaId), text);
}

export function removeRecipes(keyValueStore, mediaIds) {
  return keyValueStore.multiRemove(mediaIds.map(getRecipeKey));
}

export async function listRecipeMediaIds(keyValueStore) {
  const keys = await keyValueStore.getAllKeys();
  return keys
    .filter((key) => key.startsWith(RECIPE_KEY_PREFIX))
    .map((key) => key.slice(RECIPE_KEY_PREFIX.length));
}
