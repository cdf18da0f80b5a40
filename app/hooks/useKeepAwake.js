import { useEffect } from "react";
import { useServices } from "../context/AppContext";

/** Keeps the screen on while `isEnabled`. Each caller passes its own `tag`. */
export function useKeepAwake(tag, isEnabled = true) {
  const { keepAwake } = useServices();

  useEffect(() => {
    if (!isEnabled) return;
    keepAwake.activate(tag);
    return () => keepAwake.deactivate(tag);
  }, [keepAwake, tag, isEnabled]);
}
