import { useEffect } from "react";
import { useMediaStore, useStores } from "../../context/AppContext";

/** Clears `unseenCleanupCount` once, when the calling screen first shows the removed items. */
export function useClearCleanupNotice() {
  const stores = useStores();
  const isReady = useMediaStore((state) => state.status === "ready");

  useEffect(() => {
    const { settings, updateSettings } = stores.settings.getState();
    if (isReady && settings.unseenCleanupCount > 0) updateSettings({ unseenCleanupCount: 0 });
  }, [stores, isReady]);
}
