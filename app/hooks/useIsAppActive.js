import { useSyncExternalStore } from "react";
import { useServices } from "../context/AppContext";

/** Returns false in the background, and on iOS also during a call or a system prompt. */
export function useIsAppActive() {
  const { system } = useServices();
  return useSyncExternalStore(system.subscribeToAppState, system.getAppState) === "active";
}
