import { createStore } from "zustand/vanilla";
import { logError } from "../utils/logError";
import { compareOldestFirst } from "../utils/mediaOrder";

/**
 * Copies `item` to the photo library. Resolves with "saved", "failed", or "unmarked" when the copy
 * exists but `savedToLibraryAt` was not stored: retrying that one would make a duplicate.
 */
async function exportItem({ files, photoLibrary }, { media, usage }, item) {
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

/**
 * Runs Save to Photos. It outlives the parent area, so a parent who leaves during an export finds
 * its progress or result on return.
 *
 * `step` is null, or has a `name`: "denied", "saving" (`items`, `completedCount`) or "finished"
 * (`results`, `remainingItems`). A result's `status` is that of `exportItem`, or "cancelled".
 */
export function createExportStore(services, stores) {
  let isCancelled = false;

  return createStore((set) => ({
    step: null,

    /** Resolves with the items that were not saved. */
    async exportItems(requestedItems) {
      // The photo library orders an item without a capture date, such as an edit, by its arrival.
      const items = [...requestedItems].sort(compareOldestFirst);
      isCancelled = false;
      set({ step: { name: "saving", items, completedCount: 0 } });

      const permissionStatus = await services.permissions.request("photoLibrary").catch(logError);
      if (permissionStatus !== "granted") {
        set({ step: { name: "denied" } });
        return items;
      }

      const results = [];
      for (const item of items) {
        if (isCancelled) results.push({ item, status: "cancelled" });
        else {
          set({ step: { name: "saving", items, completedCount: results.length } });
          results.push({ item, status: await exportItem(services, stores, item) });
        }
      }

      const remainingItems = results
        .filter(({ status }) => status === "failed" || status === "cancelled")
        .map(({ item }) => item);
      if (remainingItems.length === 0) services.haptics.playSuccess();
      set({ step: { name: "finished", results, remainingItems } });
      return remainingItems;
    },

    cancelExport() {
      isCancelled = true;
    },

    closeStep: () => set({ step: null }),
  }));
}
