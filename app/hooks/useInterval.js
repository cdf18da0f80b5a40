import { useEffect, useEffectEvent } from "react";

/** Calls `onTick` every `intervalMs`. A null `intervalMs` stops the interval. */
export function useInterval(onTick, intervalMs) {
  const handleTick = useEffectEvent(() => onTick());

  useEffect(() => {
    if (intervalMs === null) return;
    const intervalId = setInterval(() => handleTick(), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);
}
