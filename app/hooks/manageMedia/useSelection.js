import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useStores } from "../../context/AppContext";
import { selectItem } from "../../stores/mediaSelectors";
import { createSelectionStore } from "../../stores/selectionStore";

/**
 * Creates the selection store of a grid of `ids`, without subscribing to it. An id that leaves the
 * grid is deselected, so that no action reaches an item that the parent cannot see.
 */
export function useSelection(ids, initialIds) {
  const { media } = useStores();
  const [selection] = useState(() => createSelectionStore(initialIds));

  useEffect(() => {
    selection.getState().retainIds(ids);
  }, [selection, ids]);

  function getSelectedItems() {
    const { selectedIds } = selection.getState();
    return ids.filter((id) => selectedIds.has(id)).map((id) => selectItem(media.getState(), id));
  }

  return { selection, getSelectedItems };
}

export function useSelectedCount(selection) {
  return useStore(selection, (state) => state.selectedIds.size);
}

export function useIsSelected(selection, id) {
  return useStore(selection, (state) => state.selectedIds.has(id));
}
