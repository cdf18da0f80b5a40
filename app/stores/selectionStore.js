import { createStore } from "zustand/vanilla";

/** The selection of one grid. Each tile subscribes to its own id, so a toggle renders one tile. */
export function createSelectionStore(initialIds = []) {
  return createStore((set, get) => ({
    selectedIds: new Set(initialIds),

    setSelectedIds(ids) {
      set({ selectedIds: new Set(ids) });
    },

    toggleId(id) {
      const selectedIds = new Set(get().selectedIds);
      if (selectedIds.has(id)) selectedIds.delete(id);
      else selectedIds.add(id);
      set({ selectedIds });
    },

    /** Deselects every id that is not in `ids`. */
    retainIds(ids) {
      const { selectedIds } = get();
      const retainedIds = ids.filter((id) => selectedIds.has(id));
      if (retainedIds.length < selectedIds.size) set({ selectedIds: new Set(retainedIds) });
    },
  }));
}
