import { useEffect, useEffectEvent, useState } from "react";
import { useServices, useStores } from "../../context/AppContext";
import { renderEditedPhoto } from "../../rendering/renderEditedPhoto";
import { listEditUsageEvents } from "../../utils/editRecipe";
import { logError } from "../../utils/logError";
import { useSound } from "../useSound";
import { waitForPaint } from "./paintScheduling";

/**
 * Saves `recipe` as a new item. `status` is "idle", "saving", "lowSpace", "failed" or "saved"; with
 * "saved" comes the `savedItem`.
 */
export function useSaveEdit({ sourceId, sourceUri, baseRecipe }, recipe) {
  const { files, haptics } = useServices();
  const { media, space, usage } = useStores();
  const playSound = useSound();
  const [result, setResult] = useState({ status: "idle" });

  const saveEdit = useEffectEvent(async () => {
    if (await space.getState().checkLowSpace()) return { status: "lowSpace" };

    // Encoding blocks the JS thread, so the saving state must be on screen first.
    await waitForPaint();
    const bytes = await renderEditedPhoto({ files, sourceUri, recipe });
    const file = await files.writeTemporaryFile(bytes, "jpg");
    const savedItem = await media.getState().addItem({ kind: "photo", file, sourceId, recipe });

    haptics.playSuccess();
    playSound("save");
    for (const [counterKey, amount] of listEditUsageEvents(baseRecipe, recipe)) {
      usage.getState().countEvent(counterKey, amount);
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
