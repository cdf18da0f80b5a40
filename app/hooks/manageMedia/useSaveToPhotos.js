import { useState } from "react";
import { useExportStore } from "../../context/AppContext";
import { getItemIds, isUnsaved } from "../../utils/mediaItems";
import { useKeepAwake } from "../useKeepAwake";

/**
 * Connects Save to Photos to `selection`, which keeps the items that were not saved. `step` is that
 * of the export store, or `{ name: "confirm", items }` when some were saved before.
 */
export function useSaveToPhotos(selection) {
  const { step, exportItems, cancelExport, closeStep } = useExportStore((state) => state);
  const [confirmStep, setConfirmStep] = useState(null);
  useKeepAwake("saveToPhotos", step?.name === "saving");

  async function saveItems(items) {
    setConfirmStep(null);
    const remainingItems = await exportItems(items);
    selection.getState().retainIds(getItemIds(remainingItems));
  }

  function requestSave(items) {
    if (items.every(isUnsaved)) saveItems(items);
    else setConfirmStep({ name: "confirm", items });
  }

  return {
    step: confirmStep ?? step,
    requestSave,
    saveItems,
    cancelSave: cancelExport,
    closeStep: confirmStep ? () => setConfirmStep(null) : closeStep,
  };
}
