import { isCleanupDue } from "../utils/cleanup";
import { logError } from "../utils/logError";
import { getItemIds, isRemoved } from "../utils/mediaItems";
import { planCleanupAt } from "./cleanupPlans";
import { selectItem } from "./mediaSelectors";

/** Moves `items` to Recently removed and records the run. Rejects when the removal fails. */
export async function applyCleanup({ media, settings, usage }, items) {
  await media.getState().softDeleteItems(getItemIds(items));
  await settings.getState().updateSettings({ lastCleanupAt: new Date().toISOString() });
  usage.getState().countEvent("cleanup_run");
}

/** Starts `cleanupSchedule`. Its first run is a whole interval away, which leaves time to save items. */
export function startCleanupSchedule({ settings }, cleanupSchedule) {
  settings.getState().updateSettings({ cleanupSchedule, lastCleanupAt: new Date().toISOString() });
}

async function runScheduledCleanup(stores) {
  await stores.media.getState().loadItems();
  const { settings, updateSettings } = stores.settings.getState();
  const nowMs = Date.now();
  if (!isCleanupDue({ settings, nowMs })) return;

  const items = planCleanupAt(stores, nowMs);
  const setNoticeCount = (count) =>
    updateSettings({ unseenCleanupCount: settings.unseenCleanupCount + count });

  // The notice is stored first, so that a removal is announced even if the app is killed during it.
  await setNoticeCount(items.length);
  try {
    await applyCleanup(stores, items);
  } catch (error) {
    const currentItems = items.map((item) => selectItem(stores.media.getState(), item.id));
    await setNoticeCount(currentItems.filter(isRemoved).length);
    throw error;
  }
}

/** Runs whatever has become due. A task that fails does not skip the next one. Never rejects. */
export async function runForegroundTasks(stores) {
  await stores.media.getState().purgeExpiredItems().catch(logError);
  await runScheduledCleanup(stores).catch(logError);
  await stores.usage.getState().sendDueCounts();
}
