import { useState } from "react";
import { useTimeout } from "./useTimeout";

/** State that returns to null `durationMs` after each change. */
export function useTransientState(durationMs) {
  const [value, setValue] = useState(null);
  useTimeout(() => setValue(null), value === null ? null : durationMs, value);
  return [value, setValue];
}
