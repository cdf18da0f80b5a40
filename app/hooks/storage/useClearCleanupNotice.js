import { useEffect } from "react";
import { useMediaStore, useStores } from "../../context/AppContext";
import { selectIsMediaReady } from "../../stores/mediaSelectors";

/** Clears `unseenCleanupCount` once, when the calling screen first shows the removed items. */
export function useClearCleanupNotice() {
  const stores = useStores();
  const isReady = useMediaStore(selectIsMediaReady);

  useEffect(() => {
    const { settings, updateSettings } = stores.settings.getState();
    if (isReady && settings.unseenCleanupCount > 0) updateSettings({ unseenCleanupCount: 0 });
  }, [stores, isReady]);
}
