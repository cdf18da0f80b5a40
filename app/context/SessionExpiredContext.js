import { createContext, use } from "react";

export const SessionExpiredContext = createContext(false);

/** Returns true in a parent screen while the gate covers it, and false everywhere else. */
export const useIsSessionExpired = () => use(SessionExpiredContext);
