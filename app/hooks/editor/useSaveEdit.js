import { useEffect, useEffectEvent, useState } from "react";
import { useServices, useUsageStore } from "../../context/AppContext";
import { renderEditedPhoto } from "../../rendering/renderEditedPhoto";
import { listEditUsageEvents } from "../../utils/editRecipe";
import { logError } from "../../utils/logError";
import { useSaveRenderedPhoto } from "../useSaveRenderedPhoto";

/**
 * Saves `recipe` as a new item. `status` is "idle", "saving", "lowSpace", "failed" or "saved"; with
 * "saved" comes the `savedItem`.
 */
export function useSaveEdit({ sourceId, sourceUri, baseRecipe, imageLoader }, recipe) {
  const { files } = useServices();
  const countEvent = useUsageStore((state) => state.countEvent);
  const saveRenderedPhoto = useSaveRenderedPhoto();
  const [result, setResult] = useState({ status: "idle" });

  const saveEdit = useEffectEvent(async () => {
    const renderBytes = () =>
      renderEditedPhoto({ files, sourceUri, recipe, stickerLoader: imageLoader });
    const savedItem = await saveRenderedPhoto(renderBytes, { sourceId, recipe });
    if (!savedItem) return { status: "lowSpace" };

    for (const [counterKey, amount] of listEditUsageEvents(baseRecipe, recipe)) {
      countEvent(counterKey, amount);
    }
    return { status: "saved", savedItem };
  });

  // The status change starts the save, so any number of taps start one.
  useEffect(() => {
    if (result.status !== "saving") return;
    saveEdit().then(setResult, (error) => {
      logError(error);
      setResult({ status: "failed" });
    });
  }, [result.status]);

  return {
    ...result,
    startSave: () => setResult({ status: "saving" }),
    dismissError: () => setResult({ status: "idle" }),
  };
}
