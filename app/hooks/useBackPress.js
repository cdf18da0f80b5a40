import { useEffect, useEffectEvent } from "react";
import { useServices } from "../context/AppContext";
import { useIsSessionExpired } from "../context/SessionExpiredContext";

/** Sends Android's Back action to `onBackPress`, instead of the navigator, while `isEnabled`. */
export function useBackPress(onBackPress, isEnabled = true) {
  const { system } = useServices();
  // A sheet can open under the gate of an expired session, and must not take Back from the gate.
  const isSessionExpired = useIsSessionExpired();
  const handleBackPress = useEffectEvent(() => {
    if (!isEnabled || isSessionExpired) return false;
    onBackPress?.();
    return true;
  });

  useEffect(() => system.subscribeToBackPress(() => handleBackPress()), [system]);
}
