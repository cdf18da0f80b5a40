import { useEffect, useState } from "react";
import { useServices } from "../context/AppContext";
import { logError } from "../utils/logError";
import { useIsAppActive } from "./useIsAppActive";

function handlePermissionError(error) {
  logError(error);
  return "undetermined";
}

/**
 * Tracks the permission `name`. `status` is null until it has been read. It is read again on each
 * return to the foreground, because a parent can change it in the system settings.
 */
export function usePermission(name) {
  const { permissions } = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    if (isAppActive) permissions.getStatus(name).catch(handlePermissionError).then(setStatus);
  }, [permissions, name, isAppActive]);

  /** Shows the system prompt, and resolves with the new status. */
  async function requestPermission() {
    const nextStatus = await permissions.request(name).catch(handlePermissionError);
    setStatus(nextStatus);
    return nextStatus;
  }

  return { status, requestPermission };
}
