import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { logError } from "../../utils/logError";

/**
 * Decides when the preview is mounted, and tracks its `status`: "starting", "ready" or "failed".
 * Unmounting is the only way to release the camera on Android, so it happens on every blur.
 */
export function useCameraSession(hasPermission) {
  const isEnabled = useIsFocused() && hasPermission;
  const [status, setStatus] = useState("starting");
  if (!isEnabled && status !== "starting") setStatus("starting");

  function handleError(error) {
    logError(error);
    setStatus("failed");
  }

  return {
    status,
    isPreviewMounted: isEnabled && status !== "failed",
    handleReady: () => setStatus("ready"),
    handleError,
    restartSession: () => setStatus("starting"),
  };
}
