import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

export const MAX_FAILED_ATTEMPTS = 3;
export const GATE_LOCKOUT_SEC = 30;
export const PARENT_SESSION_MINUTES = 5;
export const PARENT_SESSION_MS = PARENT_SESSION_MINUTES * millisecondsInMinute;
export const PIN_LENGTH = 4;
export const PIN_RESET_DELAY_HOURS = 24;

/** Returns the time at which a reset that was requested at `pinResetRequestedAt` takes effect. */
export function getPinResetTimeMs(pinResetRequestedAt) {
  return Date.parse(pinResetRequestedAt) + PIN_RESET_DELAY_HOURS * millisecondsInHour;
}

/** A start in the future counts as expired, so setting the clock back cannot extend a session. */
export function isSessionExpired({ startedAtMs, nowMs }) {
  return nowMs < startedAtMs || nowMs >= startedAtMs + PARENT_SESSION_MS;
}
