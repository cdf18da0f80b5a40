import { useEffect, useEffectEvent } from "react";
import { useServices } from "../../context/AppContext";
import { isSessionExpired } from "../../utils/gateRules";

const CHECK_INTERVAL_MS = 1000;

/**
 * Calls `onExpire` when `isRunning` has been true for the duration of a parent session. Timers are
 * suspended in the background, so it compares timestamps.
 */
export function useSessionExpiry(isRunning, onExpire) {
  const { system } = useServices();
  const handleExpiry = useEffectEvent(() => onExpire());

  useEffect(() => {
    if (!isRunning) return;
    const startedAtMs = Date.now();

    function checkExpiry() {
      if (isSessionExpired({ startedAtMs, nowMs: Date.now() })) handleExpiry();
    }

    const intervalId = setInterval(checkExpiry, CHECK_INTERVAL_MS);
    const unsubscribe = system.subscribeToAppState(checkExpiry);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [system, isRunning]);
}
