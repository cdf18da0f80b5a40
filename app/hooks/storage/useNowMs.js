import { millisecondsInMinute } from "date-fns/constants";
import { useState } from "react";
import { useInterval } from "../useInterval";

/** Returns the current time, to the minute. */
export function useNowMs() {
  const [nowMs, setNowMs] = useState(Date.now);
  useInterval(() => setNowMs(Date.now()), millisecondsInMinute);
  return nowMs;
}
