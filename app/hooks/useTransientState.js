import { useEffect, useState } from "react";

/** State that returns to null `durationMs` after each change. */
export function useTransientState(durationMs) {
  const [value, setValue] = useState(null);

  useEffect(() => {
    if (value === null) return;
    const timeoutId = setTimeout(() => setValue(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [value, durationMs]);

  return [value, setValue];
}
