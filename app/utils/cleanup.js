import { millisecondsInDay, millisecondsInWeek } from "date-fns/constants";
import { isActive, isRemoved } from "./mediaItems";
import { compareOldestFirst } from "./mediaOrder";

/** The days that a removed item stays in Recently removed. */
export const RETENTION_DAYS = 7;

const INTERVAL_MS_BY_SCHEDULE = { daily: millisecondsInDay, weekly: millisecondsInWeek };

export function sumBytes(items) {
  return items.reduce((totalBytes, item) => totalBytes + item.bytes, 0);
}

/** Returns the items that a cleanup at `nowMs` removes, oldest first. `items` can have any order. */
export function planCleanup({ items, settings, nowMs }) {
  const activeItems = items.filter(isActive);
  const candidates = activeItems
    .filter((item) => !(settings.protectStarred && item.starred))
    .sort(compareOldestFirst);
  const cutoffMs = nowMs - settings.cleanupAgeDays * millisecondsInDay;

  const plannedItems = [];
  let remainingBytes = sumBytes(activeItems);
  for (const item of candidates) {
    const isTooOld = Date.parse(item.createdAt) < cutoffMs;
    const isOverBudget = remainingBytes > settings.budgetBytes;
    const isOverLimit = activeItems.length - plannedItems.length > settings.countLimit;
    if (!isTooOld && !isOverBudget && !isOverLimit) break;
    plannedItems.push(item);
    remainingBytes -= item.bytes;
  }
  return plannedItems;
}

/**
 * Returns null while the schedule is off, and `nowMs` when a run is due. A `lastCleanupAt` in the
 * future counts as due, because the clock can move backwards.
 */
export function getNextCleanupAtMs({ cleanupSchedule, lastCleanupAt }, nowMs) {
  if (cleanupSchedule === "off") return null;
  if (lastCleanupAt === null || Date.parse(lastCleanupAt) > nowMs) return nowMs;
  return Math.max(nowMs, Date.parse(lastCleanupAt) + INTERVAL_MS_BY_SCHEDULE[cleanupSchedule]);
}

export function isCleanupDue({ settings, nowMs }) {
  return getNextCleanupAtMs(settings, nowMs) === nowMs;
}

/** Returns the days until the removed `item` is erased, rounded up: 0 to RETENTION_DAYS. */
export function getRetentionDaysLeft(item, nowMs) {
  const elapsedDays = Math.max(0, nowMs - Date.parse(item.deletedAt)) / millisecondsInDay;
  return Math.max(0, Math.ceil(RETENTION_DAYS - elapsedDays));
}

export function isRetentionExpired(item, nowMs) {
  return isRemoved(item) && getRetentionDaysLeft(item, nowMs) === 0;
}
