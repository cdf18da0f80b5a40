import { useEffect } from "react";
import { useStores } from "../context/AppContext";
import { runForegroundTasks } from "../stores/maintenance";
import { logError } from "../utils/logError";
import { useIsAppActive } from "./useIsAppActive";
import { useSerialQueue } from "./useSerialQueue";

/** Loads and reconciles the media after the first screen mounts, and runs due tasks on foreground. */
export function useMaintenance() {
  const stores = useStores();
  const isAppActive = useIsAppActive();
  const enqueue = useSerialQueue();

  useEffect(() => {
    stores.media.getState().reconcileItems().catch(logError);
  }, [stores]);

  useEffect(() => {
    if (isAppActive) enqueue(runForegroundTasks, stores);
  }, [stores, isAppActive, enqueue]);
}
