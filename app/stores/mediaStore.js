import { createStore } from "zustand/vanilla";
import { createMediaRepository } from "../storage/mediaRepository";
import { EMPTY_MEDIA_INDEX, updateMediaIndex } from "./mediaIndex";
import { selectNewestItem } from "./mediaSelectors";

/**
 * The actions are the media repository's operations, so the state changes only after a write has
 * succeeded. `status` is "loading", "ready" or "failed". Read items through mediaSelectors.js.
 */
export function createMediaStore(services) {
  return createStore((set, get) => ({
    status: "loading",
    ...EMPTY_MEDIA_INDEX,
    ...createMediaRepository(services, {
      getNewestItem: () => selectNewestItem(get()),
      onItemsChange: (shards, changedIds) => set(updateMediaIndex(get(), shards, changedIds)),
      onStatusChange: (status) => set({ status }),
    }),
  }));
}
