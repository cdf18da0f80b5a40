import { useEffect, useEffectEvent } from "react";

/** Calls `onTimeout` once after `delayMs`. A null `delayMs` cancels the timeout. */
export function useTimeout(onTimeout, delayMs) {
  const handleTimeout = useEffectEvent(() => onTimeout());

  useEffect(() => {
    if (delayMs === null) return;
    const timeoutId = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs]);
}
