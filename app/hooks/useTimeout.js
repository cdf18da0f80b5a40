import { useEffect, useEffectEvent } from "react";

/** Calls `onTimeout` after `delayMs`. A null `delayMs` cancels it; a new `resetKey` restarts it. */
export function useTimeout(onTimeout, delayMs, resetKey) {
  const handleTimeout = useEffectEvent(() => onTimeout());

  useEffect(() => {
    if (delayMs === null) return;
    const timeoutId = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs, resetKey]);
}
