import * as v from "valibot";
import { createRecordRepository, serializeRecord } from "./recordRepository";
import { recipeSchema } from "./schemas";

const RECIPE_KEY_PREFIX = "recipe:";
const DRAFT_KEY_PREFIX = "editorDraft:";
const KEY_PREFIXES = [RECIPE_KEY_PREFIX, DRAFT_KEY_PREFIX];

const storedRecipeSchema = v.object({ mediaId: v.string(), ...recipeSchema.entries });
// `sourceId` is the photo that `recipe` is drawn on: the item itself, or the original of an edit.
const draftSchema = v.object({ sourceId: v.string(), recipe: recipeSchema });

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

/** Stores the unsaved Editor work on the item `mediaId`. */
export function createDraftRepository(keyValueStore, mediaId) {
  const key = `${DRAFT_KEY_PREFIX}${mediaId}`;
  return createRecordRepository({ keyValueStore, key, schema: draftSchema });
}

/** Removes both the saved recipe and the draft of each item. */
export function removeRecipes(keyValueStore, mediaIds) {
  const keys = KEY_PREFIXES.flatMap((prefix) => mediaIds.map((mediaId) => `${prefix}${mediaId}`));
  return keyValueStore.multiRemove(keys);
}

/** Resolves with the media id of each saved recipe and each draft. */
export async function listRecipeMediaIds(keyValueStore) {
  const keys = await keyValueStore.getAllKeys();
  return KEY_PREFIXES.flatMap((prefix) =>
    keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
  );
}
