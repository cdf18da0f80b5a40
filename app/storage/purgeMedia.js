import { settleEach } from "../utils/batches";
import { getItemIds } from "../utils/mediaItems";
import { getThumbnailPath } from "./mediaFiles";
import { removeRecipes } from "./recipeRecords";

/**
 * Deletes the files first. That frees space for the record writes on a full disk, and leaves
 * reconciliation no file to recover when the process is killed in between.
 */
async function purgeBatch({ services, records }, { purgedItems, detachedEdits }) {
  const { files, keyValueStore } = services;
  const fileResult = await settleEach(purgedItems, (item) => files.deleteFile(item.filePath));
  const droppedIds = getItemIds(fileResult.succeededValues);
  const thumbnailResult = await settleEach(droppedIds.map(getThumbnailPath), files.deleteFile);

  await records.writeChanges({ savedItems: detachedEdits, droppedIds });
  await removeRecipes(keyValueStore, droppedIds);

  const errors = [...fileResult.errors, ...thumbnailResult.errors];
  if (errors.length > 0) throw errors[0];
}

/** Erases each item that satisfies `shouldPurge`, and makes its edits standalone. */
export async function purgeMedia(context, shouldPurge) {
  const { queue, records } = context;
  const items = await queue.runTask(records.listItems);
  const purgedIds = new Set(getItemIds(items.filter(shouldPurge)));
  const affectedIds = items
    .filter((item) => purgedIds.has(item.id) || purgedIds.has(item.sourceId))
    .map((item) => item.id);

  await queue.runInBatches(affectedIds, (batchIds) => {
    // Other tasks run between batches, so `shouldPurge` is applied to the current records.
    const batchItems = records.findItems(batchIds);
    return purgeBatch(context, {
      purgedItems: batchItems.filter(shouldPurge),
      detachedEdits: batchItems
        .filter((item) => !shouldPurge(item) && purgedIds.has(item.sourceId))
        .map((item) => ({ ...item, sourceId: null })),
    });
  });
}
