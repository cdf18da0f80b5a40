import { useEffect, useEffectEvent } from "react";
import { useIsNativeAppActive } from "../appState";

const STARTUP_TIMEOUT_MS = 10_000;

/**
 * Calls `onError` when start-up does not end, as on Android while another app holds the camera.
 * Time spent in the background or behind a permission prompt does not count.
 */
export function useStartupTimeout({ hasStartupEnded, onError }) {
  const isWaiting = useIsNativeAppActive() && !hasStartupEnded;
  const reportTimeout = useEffectEvent(() => {
    onError(new Error(`DeviceCamera: not ready within ${STARTUP_TIMEOUT_MS} ms`));
  });

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timeoutId = setTimeout(() => reportTimeout(), STARTUP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isWaiting]);
}
