import { useState } from "react";
import { Keyboard } from "react-native";
import { useSessionExpiry } from "./useSessionExpiry";

/**
 * Returns the session's `status`: "notStarted", "active" or "expired". The session is component
 * state, so it cannot outlive the parent area.
 */
export function useParentSession() {
  const [status, setStatus] = useState("notStarted");

  useSessionExpiry(status === "active", () => {
    Keyboard.dismiss();
    setStatus("expired");
  });

  return { status, startSession: () => setStatus("active") };
}
