import { useSettingsStore, useSpaceStore, useTurnStore } from "../../context/AppContext";
import { useInterval } from "../useInterval";
import { useIsScreenActive } from "../useIsScreenActive";
import { useLowSpace } from "../useLowSpace";

// Measuring free space can be slow on iOS, so it is polled instead of delaying the shutter.
const SPACE_CHECK_INTERVAL_MS = 5000;

function getBlocker({ permissionStatus, sessionStatus, isLowOnSpace, isTurnEnded }) {
  if (permissionStatus === "undetermined") return "permissionUndetermined";
  if (permissionStatus === "denied") return "permissionDenied";
  if (isLowOnSpace) return "lowSpace";
  if (sessionStatus === "failed") return "cameraFailed";
  if (isTurnEnded) return "turnEnded";
  return null;
}

/** Returns the name of what blocks capture, or null. The turn runs only while nothing does. */
export function useCameraBlocker({ permissionStatus, sessionStatus }) {
  const isScreenActive = useIsScreenActive();
  const isLowOnSpace = useLowSpace();
  const checkLowSpace = useSpaceStore((state) => state.checkLowSpace);
  const hasTurnTimer = useSettingsStore((state) => state.settings.turnMinutes > 0);
  const isTurnEnded = useTurnStore((turn) => turn.state === "ended");
  const subtractSecond = useTurnStore((turn) => turn.subtractSecond);
  const blocker = getBlocker({ permissionStatus, sessionStatus, isLowOnSpace, isTurnEnded });

  useInterval(checkLowSpace, isScreenActive ? SPACE_CHECK_INTERVAL_MS : null);
  useInterval(subtractSecond, isScreenActive && hasTurnTimer && !blocker ? 1000 : null);

  return blocker;
}
