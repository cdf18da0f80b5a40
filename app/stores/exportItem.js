import { logError } from "../utils/logError";

/**
 * Copies `item` to the photo library. Resolves with "saved", "failed", or "unmarked" when the copy
 * exists but `savedToLibraryAt` was not stored: retrying that one would make a duplicate.
 */
export async function exportItem({ files, photoLibrary }, { media, usage }, item) {
  try {
    await photoLibrary.saveFile(files.getUri(item.filePath));
  } catch (error) {
    logError(error);
    return "failed";
  }

  usage.getState().countEvent("item_saved_to_library");
  try {
    await media.getState().markSavedToLibrary(item.id);
    return "saved";
  } catch (error) {
    logError(error);
    return "unmarked";
  }
}
