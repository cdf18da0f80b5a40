import { getNextCleanupAtMs, planCleanup } from "../utils/cleanup";
import { getItemIds } from "../utils/mediaItems";
import { selectActiveItems } from "./mediaSelectors";

/** Returns the items that a cleanup at `timeMs` would remove under the current settings. */
export function planCleanupAt(stores, timeMs) {
  const items = selectActiveItems(stores.media.getState());
  return planCleanup({ items, settings: stores.settings.getState().settings, nowMs: timeMs });
}

/** Plans the next scheduled cleanup, or an immediate one while the schedule is off. */
export function planNextCleanup(stores) {
  const nowMs = Date.now();
  const nextCleanupAtMs = getNextCleanupAtMs(stores.settings.getState().settings, nowMs);
  return planCleanupAt(stores, nextCleanupAtMs ?? nowMs);
}

/** Restores `items`, and resolves with those that the next cleanup would remove again. */
export async function restoreAndFindAtRisk(stores, items) {
  const restoredIds = new Set(getItemIds(items));
  await stores.media.getState().restoreItems([...restoredIds]);
  return planNextCleanup(stores).filter((item) => restoredIds.has(item.id));
}
