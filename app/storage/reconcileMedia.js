import { logError } from "../utils/logError";
import { compareNewestFirst } from "../utils/mediaOrder";
import {
  attachThumbnail,
  createItemRecord,
  getThumbnailPath,
  MEDIA_DIRECTORY,
  THUMBNAIL_DIRECTORY,
} from "./mediaFiles";
import { listRecipeMediaIds, removeRecipes } from "./recipeRecords";

const FILE_NAME_PATTERN = /^([\w-]+)\.(?:jpe?g|png|mov|mp4|webm)$/;
const VIDEO_PATH_PATTERN = /\.(?:mov|mp4|webm)$/;

/** Resolves with a Map from media id to path. Entries that are not media files are left out. */
async function listPathsById(files, directoryPath) {
  const pathsById = new Map();
  for (const fileName of await files.listFileNames(directoryPath)) {
    const id = FILE_NAME_PATTERN.exec(fileName)?.[1];
    if (id) pathsById.set(id, `${directoryPath}/${fileName}`);
  }
  return pathsById;
}

async function takeSnapshot({ services: { files, keyValueStore }, records }) {
  const [filePaths, thumbnailPaths, recipeMediaIds] = await Promise.all([
    listPathsById(files, MEDIA_DIRECTORY),
    listPathsById(files, THUMBNAIL_DIRECTORY),
    listRecipeMediaIds(keyValueStore),
  ]);
  return { items: records.listItems(), filePaths, thumbnailPaths, recipeMediaIds };
}

/** A directory listing alone never drops a record: `getFileInfo` has to confirm each one. */
function dropRecordsWithoutFile({ services, queue, records }, { items, filePaths }) {
  const unlistedIds = items
    .filter((item) => filePaths.get(item.id) !== item.filePath)
    .map((item) => item.id);

  return queue.runInBatches(unlistedIds, async (batchIds) => {
    const droppedIds = [];
    for (const item of records.findItems(batchIds)) {
      try {
        if ((await services.files.getFileInfo(item.filePath)) === null) droppedIds.push(item.id);
      } catch (error) {
        logError(error);
      }
    }
    await records.writeChanges({ droppedIds });
  });
}

/** Resolves with a record for the file of `id`, or with null when the file holds nothing. */
async function recoverFile(files, id, { filePaths, thumbnailPaths }) {
  const filePath = filePaths.get(id);
  const fileInfo = await files.getFileInfo(filePath);
  if (fileInfo === null) return null;
  if (fileInfo.bytes === 0) {
    await files.deleteFile(filePath);
    return null;
  }
  return createItemRecord({
    id,
    kind: VIDEO_PATH_PATTERN.test(filePath) ? "video" : "photo",
    filePath,
    thumbPath: thumbnailPaths.get(id) ?? null,
    createdAt: new Date(fileInfo.modifiedAtMs).toISOString(),
    bytes: fileInfo.bytes,
    // The lost record may have been starred, and a star protects the item from cleanup.
    starred: true,
  });
}

function recoverFilesWithoutRecord({ services, queue, records }, snapshot) {
  const lacksRecord = (id) => !records.findItem(id);
  const unindexedIds = [...snapshot.filePaths.keys()].filter(lacksRecord);

  return queue.runInBatches(unindexedIds, async (batchIds) => {
    const items = await Promise.all(
      batchIds
        .filter(lacksRecord)
        .map((id) => recoverFile(services.files, id, snapshot).catch(logError)),
    );
    await records.writeChanges({ savedItems: items.filter(Boolean) });
  });
}

/** Completes a removal that was interrupted between an original's shard and an edit's. */
function detachEditsWithoutSource({ queue, records }) {
  return queue.runTask(() => {
    const savedItems = records
      .listItems()
      .filter((item) => item.sourceId !== null && !records.hasActiveItem(item.sourceId))
      .map((item) => ({ ...item, sourceId: null }));
    return records.writeChanges({ savedItems });
  });
}

function deleteOrphans({ services: { files, keyValueStore }, queue, records }, snapshot) {
  const ids = new Set([...snapshot.thumbnailPaths.keys(), ...snapshot.recipeMediaIds]);
  const orphanIds = [...ids].filter((id) => !snapshot.filePaths.has(id) && !records.findItem(id));

  return queue.runInBatches(orphanIds, async (batchIds) => {
    await Promise.all(batchIds.map((id) => files.deleteFile(getThumbnailPath(id)).catch(logError)));
    await removeRecipes(keyValueStore, batchIds).catch(logError);
  });
}

async function regenerateThumbnails({ services, queue, records }, { filePaths, thumbnailPaths }) {
  const incompleteItems = records
    .findItems([...filePaths.keys()])
    .filter((item) => item.thumbPath === null || item.widthPx === 0 || !thumbnailPaths.has(item.id))
    .sort(compareNewestFirst);

  // Decoding is slow, so each item is a task of its own.
  for (const { id } of incompleteItems) {
    await queue.runTask(async () => {
      const item = records.findItem(id);
      if (item) await records.writeChanges({ savedItems: [await attachThumbnail(services, item)] });
    });
  }
}

/**
 * Makes records, files, thumbnails and recipes agree after a killed process or a damaged store.
 * Writes nothing when they already do. Other tasks run between its steps.
 */
export async function reconcileMedia(context) {
  await context.services.files.deleteStaleTemporaryFiles().catch(logError);
  const snapshot = await context.queue.runTask(() => takeSnapshot(context));

  await dropRecordsWithoutFile(context, snapshot);
  await recoverFilesWithoutRecord(context, snapshot);
  await detachEditsWithoutSource(context);
  await deleteOrphans(context, snapshot);
  await regenerateThumbnails(context, snapshot);
}
