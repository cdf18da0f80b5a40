import * as v from "valibot";
import { createRecordRepository } from "./recordRepository";
import { recipeSchema } from "./schemas";

// `itemId` is the item that the child opened; `sourceId` is the photo that `recipe` is drawn on.
const draftSchema = v.object({ itemId: v.string(), sourceId: v.string(), recipe: recipeSchema });

/** Stores the most recent unsaved edit. */
export function createEditorDraftRepository(keyValueStore) {
  return createRecordRepository({ keyValueStore, key: "editorDraft", schema: draftSchema });
}
