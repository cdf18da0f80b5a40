import pLimit from "p-limit";
import { useEffect } from "react";
import { useServices, useStores } from "../context/AppContext";
import { runForegroundTasks } from "../stores/maintenance";
import { logError } from "../utils/logError";

/** Loads and reconciles the media after the first screen mounts, and runs due tasks on foreground. */
export function useMaintenance() {
  const { system } = useServices();
  const stores = useStores();

  useEffect(() => {
    const enqueue = pLimit(1);
    stores.media.getState().reconcileItems().catch(logError);
    enqueue(runForegroundTasks, stores);

    // A system prompt on iOS only makes the app inactive, and its end is not a foreground.
    let wasInBackground = false;
    return system.subscribeToAppState((appState) => {
      if (appState === "active" && wasInBackground) enqueue(runForegroundTasks, stores);
      if (appState !== "inactive") wasInBackground = appState === "background";
    });
  }, [system, stores]);
}
