import { format } from "date-fns/format";
import prettyBytes from "pretty-bytes";

export const LOCALE = "en-GB";

/** Formats `durationSec` as minutes and seconds, such as "0:05". */
export function formatDuration(durationSec) {
  const wholeSec = Math.round(durationSec);
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, "0")}`;
}

/** Formats `bytes` in decimal units, as the phones' storage screens do, such as "1.2 GB". */
export function formatBytes(bytes) {
  return prettyBytes(bytes, { locale: LOCALE, maximumFractionDigits: 1, nonBreakingSpace: true });
}

/** Formats an ISO `dateTime` in the device's time zone, such as "8 January 2027, 14:03". */
export function formatDateTime(dateTime) {
  return format(dateTime, "d MMMM yyyy, HH:mm");
}
