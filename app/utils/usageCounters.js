import { millisecondsInDay } from "date-fns/constants";
import { lightFormat } from "date-fns/lightFormat";

// The server rejects a request that contains a larger count.
const MAX_COUNT = 1_000_000;
const SEND_INTERVAL_MS = millisecondsInDay;

/** Counters have the shape of the request body. `periodStart` is the date of the oldest count. */
export const EMPTY_COUNTERS = { periodStart: null, counts: {} };

/** Returns the local calendar date of `timeMs` as YYYY-MM-DD. */
export function formatPeriodStart(timeMs) {
  return lightFormat(timeMs, "yyyy-MM-dd");
}

export function mergeCounters(older, newer) {
  const counts = { ...older.counts };
  for (const [key, count] of Object.entries(newer.counts)) {
    counts[key] = Math.min((counts[key] ?? 0) + count, MAX_COUNT);
  }
  return { periodStart: older.periodStart ?? newer.periodStart, counts };
}

/** Returns the counters of the events that occurred after `sentCounts` was read from `counts`. */
export function subtractSentCounts({ counts, sentCounts, nowMs }) {
  const unsentEntries = Object.entries(counts)
    .map(([key, count]) => [key, count - (sentCounts[key] ?? 0)])
    .filter(([, count]) => count > 0);

  if (unsentEntries.length === 0) return EMPTY_COUNTERS;
  return { periodStart: formatPeriodStart(nowMs), counts: Object.fromEntries(unsentEntries) };
}

/** An attempt in the future counts as due, because the clock can move backwards. */
export function isSendDue({ lastAttemptAt, nowMs }) {
  if (lastAttemptAt === null) return true;
  const elapsedMs = nowMs - Date.parse(lastAttemptAt);
  return elapsedMs < 0 || elapsedMs >= SEND_INTERVAL_MS;
}
