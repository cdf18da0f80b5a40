import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { useServices } from "../../context/AppContext";
import { isSessionExpired } from "../../utils/gateRules";

const EXPIRY_CHECK_INTERVAL_MS = 1000;

/**
 * Returns the session's `status`: "notStarted", "active" or "expired". The session is component
 * state, so it cannot outlive the parent area.
 */
export function useParentSession() {
  const { system } = useServices();
  const [{ status, startedAtMs }, setSession] = useState({ status: "notStarted" });

  useEffect(() => {
    if (status !== "active") return;

    // Timers are suspended in the background, so expiry is read from the clock.
    function checkExpiry() {
      if (!isSessionExpired({ startedAtMs, nowMs: Date.now() })) return;
      Keyboard.dismiss();
      setSession({ status: "expired" });
    }

    const intervalId = setInterval(checkExpiry, EXPIRY_CHECK_INTERVAL_MS);
    const unsubscribe = system.subscribeToAppState(checkExpiry);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [system, status, startedAtMs]);

  return { status, startSession: () => setSession({ status: "active", startedAtMs: Date.now() }) };
}
