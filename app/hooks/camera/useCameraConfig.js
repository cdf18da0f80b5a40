import { useState } from "react";
import { useHuntStore, useSettingsStore } from "../../context/AppContext";
import { useDeviceRotation } from "./useDeviceRotation";

/** Holds the mode, facing, zoom, sound and orientation that the next capture uses. */
export function useCameraConfig({ cameraLock, permissions }) {
  const facing = useSettingsStore((state) => state.settings.cameraFacing);
  const isPortraitLocked = useSettingsStore((state) => state.settings.orientationLock);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const deviceRotation = useDeviceRotation();
  const [mode, setMode] = useState("photo");
  const [zoomFactor, setZoomFactor] = useState(1);

  // A hunt takes photos only: its search selects photo mode, and video mode ends the search.
  const isSearching = useHuntStore((state) => state.search !== null);
  const endSearch = useHuntStore((state) => state.endSearch);
  if (isSearching && mode !== "photo") setMode("photo");

  function reconfigureCamera(applyChange) {
    return cameraLock.runExclusive(() => {
      applyChange();
      // iOS does not reapply the zoom to a reconfigured session.
      setZoomFactor(1);
    });
  }

  async function changeMode(nextMode) {
    if (nextMode === mode) return;
    endSearch();
    await reconfigureCamera(() => setMode(nextMode));
    if (nextMode === "video") await permissions.requestMicrophone();
  }

  function flipCamera() {
    reconfigureCamera(() => updateSettings({ cameraFacing: facing === "back" ? "front" : "back" }));
  }

  return {
    mode,
    facing,
    zoomFactor,
    isMuted: !permissions.hasMicrophone,
    deviceRotation,
    isPortraitLocked,
    changeMode,
    flipCamera,
    setZoomFactor,
  };
}
