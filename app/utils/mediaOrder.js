import { millisecondsInDay } from "date-fns/constants";

/** Orders by `createdAt`, then by `id`. ISO timestamps in UTC sort as text. */
export function compareOldestFirst(first, second) {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  if (first.id !== second.id) return first.id < second.id ? -1 : 1;
  return 0;
}

export function compareNewestFirst(first, second) {
  return compareOldestFirst(second, first);
}

/**
 * Returns a `createdAt` that sorts after `newestItem`, also within one millisecond or after the
 * clock was set back. An item more than a day ahead of `nowMs` has a wrong date, and is ignored.
 */
export function getNextCreatedAt(newestItem, nowMs) {
  const earliestMs = newestItem ? Date.parse(newestItem.createdAt) + 1 : nowMs;
  const isPlausible = earliestMs - nowMs <= millisecondsInDay;
  return new Date(isPlausible ? Math.max(earliestMs, nowMs) : nowMs).toISOString();
}
