import { useEffect, useEffectEvent } from "react";
import { useServices } from "../context/AppContext";

/** Sends Android's Back action to `onBackPress`, instead of the navigator, while mounted. */
export function useBackPress(onBackPress) {
  const { system } = useServices();
  const handleBackPress = useEffectEvent(() => {
    onBackPress?.();
    return true;
  });

  useEffect(() => system.subscribeToBackPress(() => handleBackPress()), [system]);
}
