import { useRef, useState } from "react";
import { useServices, useStores } from "../../context/AppContext";
import { exportItem } from "../../stores/exportItem";
import { logError } from "../../utils/logError";
import { getItemIds, isUnsaved } from "../../utils/mediaItems";
import { compareOldestFirst } from "../../utils/mediaOrder";
import { useKeepAwake } from "../useKeepAwake";

/**
 * Runs Save to Photos, and leaves the items that were not saved in `selection`. `step` is null, or
 * has a `name`: "confirm" (`items`), "denied", "saving" (`items`, `completedCount`) or "finished"
 * (`results`, `remainingItems`). A result's `status` is that of `exportItem`, or "cancelled".
 */
export function useSaveToPhotos(selection) {
  const services = useServices();
  const stores = useStores();
  const [step, setStep] = useState(null);
  const isCancelledRef = useRef(false);
  useKeepAwake("saveToPhotos", step?.name === "saving");

  async function saveItems(requestedItems) {
    // The photo library orders an item without a capture date, such as an edit, by its arrival.
    const items = [...requestedItems].sort(compareOldestFirst);
    isCancelledRef.current = false;
    setStep({ name: "saving", items, completedCount: 0 });

    const permissionStatus = await services.permissions.request("photoLibrary").catch(logError);
    if (permissionStatus !== "granted") {
      setStep({ name: "denied" });
      return;
    }

    const results = [];
    for (const item of items) {
      if (isCancelledRef.current) results.push({ item, status: "cancelled" });
      else {
        setStep({ name: "saving", items, completedCount: results.length });
        results.push({ item, status: await exportItem(services, stores, item) });
      }
    }

    const remainingItems = results
      .filter(({ status }) => status === "failed" || status === "cancelled")
      .map(({ item }) => item);
    selection.getState().setSelectedIds(getItemIds(remainingItems));
    if (remainingItems.length === 0) services.haptics.playSuccess();
    setStep({ name: "finished", results, remainingItems });
  }

  function requestSave(items) {
    if (items.every(isUnsaved)) saveItems(items);
    else setStep({ name: "confirm", items });
  }

  function cancelSave() {
    isCancelledRef.current = true;
  }

  return { step, requestSave, saveItems, cancelSave, closeStep: () => setStep(null) };
}
