import { millisecondsInMinute } from "date-fns/constants";
import { useEffect, useState } from "react";
import { useServices } from "../context/AppContext";
import { useInterval } from "./useInterval";

/** Returns the current time, refreshed each minute and when the app state changes. */
export function useNowMs() {
  const { system } = useServices();
  const [nowMs, setNowMs] = useState(Date.now);

  useInterval(() => setNowMs(Date.now()), millisecondsInMinute);
  useEffect(() => system.subscribeToAppState(() => setNowMs(Date.now())), [system]);

  return nowMs;
}
