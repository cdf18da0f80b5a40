import { logError } from "../utils/logError";
import { attachThumbnail, createItemRecord, getMediaPath, getThumbnailPath } from "./mediaFiles";
import { removeRecipes, writeRecipe } from "./recipeRecords";

/**
 * Stores the temporary `file` as a MediaItem with `fields`. The record is written last, so that it
 * never refers to something missing. A failure removes what was written, and rejects.
 */
export async function addMedia({ services, records }, { file, recipe, ...fields }) {
  const { crypto, files, keyValueStore } = services;
  const id = crypto.createId();
  const filePath = getMediaPath(id, file.extension);

  try {
    await files.moveToDocuments(file.uri, filePath);
    const fileInfo = await files.getFileInfo(filePath);
    if (!fileInfo?.bytes) throw new Error(`addMedia: the file at ${filePath} is missing or empty`);

    const record = createItemRecord({ ...fields, id, filePath, bytes: fileInfo.bytes });
    const item = await attachThumbnail(services, record);
    if (recipe) await writeRecipe(keyValueStore, id, recipe);
    await records.writeChanges({ savedItems: [item] });
    return item;
  } catch (error) {
    await files.deleteFile(filePath).catch(logError);
    await files.deleteFile(getThumbnailPath(id)).catch(logError);
    if (recipe) await removeRecipes(keyValueStore, [id]).catch(logError);
    throw error;
  }
}
