import { isRetentionExpired } from "../utils/cleanup";
import { logError } from "../utils/logError";
import { getNextCreatedAt } from "../utils/mediaOrder";
import { addMedia } from "./addMedia";
import { createMediaQueue } from "./mediaQueue";
import { createMediaRecords } from "./mediaRecords";
import { purgeMedia } from "./purgeMedia";
import { readRecipe } from "./recipeRecords";
import { reconcileMedia } from "./reconcileMedia";

function getTimestamp() {
  return new Date().toISOString();
}

/**
 * The operations on stored media; docs/storage.md gives their write order. Each rejects when a
 * write fails, and ignores an id that has no record.
 */
export function createMediaRepository(services, { getNewestItem, onItemsChange, onStatusChange }) {
  const records = createMediaRecords(services.keyValueStore, onItemsChange);
  const queue = createMediaQueue({ loadRecords: records.load, onStatusChange });
  const context = { services, records, queue };

  async function addItem({ kind, file, recipe, durationSec = null, isMuted = false, sourceId }) {
    try {
      return await queue.runTask(() =>
        addMedia(context, {
          kind,
          file,
          recipe,
          durationSec,
          isMuted,
          // A cleanup can remove the original while the Editor is open.
          sourceId: sourceId && records.hasActiveItem(sourceId) ? sourceId : null,
          createdAt: getNextCreatedAt(getNewestItem(), Date.now()),
        }),
      );
    } catch (error) {
      await services.files.deleteTemporaryFile(file.uri).catch(logError);
      throw error;
    }
  }

  function updateItems(ids, changes) {
    return queue.runTask(() => {
      const savedItems = records.findItems(ids).map((item) => ({ ...item, ...changes }));
      return records.writeChanges({ savedItems });
    });
  }

  function softDeleteItems(ids) {
    const deletedIds = new Set(ids);
    const deletedAt = getTimestamp();
    return queue.runTask(() => {
      const savedItems = records
        .listItems()
        .filter((item) => deletedIds.has(item.id) || deletedIds.has(item.sourceId))
        .map((item) => ({
          ...item,
          deletedAt: deletedIds.has(item.id) ? (item.deletedAt ?? deletedAt) : item.deletedAt,
          sourceId: deletedIds.has(item.sourceId) ? null : item.sourceId,
        }));
      return records.writeChanges({ savedItems });
    });
  }

  function purgeItems(ids) {
    const purgedIds = new Set(ids);
    return purgeMedia(context, (item) => purgedIds.has(item.id));
  }

  function purgeExpiredItems() {
    const nowMs = Date.now();
    return purgeMedia(context, (item) => isRetentionExpired(item, nowMs));
  }

  return {
    loadItems: queue.waitUntilLoaded,
    reconcileItems: () => reconcileMedia(context),
    addItem,
    setStarred: (ids, starred) => updateItems(ids, { starred: Boolean(starred) }),
    markSavedToLibrary: (id) => updateItems([id], { savedToLibraryAt: getTimestamp() }),
    softDeleteItems,
    restoreItems: (ids) => updateItems(ids, { deletedAt: null }),
    purgeItems,
    purgeExpiredItems,
    loadRecipe: (id) => readRecipe(services.keyValueStore, id),
  };
}
