import { useEffect } from "react";
import { useServices } from "../context/AppContext";

/** Reads `text` to a screen reader when it appears or changes. A falsy `text` reads nothing. */
export function useAnnouncement(text) {
  const { system } = useServices();

  useEffect(() => {
    if (text) system.announce(text);
  }, [system, text]);
}
