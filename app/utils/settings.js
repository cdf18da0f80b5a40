// Decimal units, as on the storage screens of both platforms.
export const BYTES_PER_MB = 1_000_000;

export const BUDGET_BYTES_OPTIONS = [250, 500, 1000, 2000, 3000, 4000, 5000, 7500, 10_000].map(
  (megabytes) => megabytes * BYTES_PER_MB,
);
export const MIN_BUDGET_BYTES = Math.min(...BUDGET_BYTES_OPTIONS);
export const MAX_BUDGET_BYTES = Math.max(...BUDGET_BYTES_OPTIONS);

export const COUNT_LIMIT_OPTIONS = [50, 100, 200, 300, 500, 750, 1000, 1500, 2000];
export const MIN_COUNT_LIMIT = Math.min(...COUNT_LIMIT_OPTIONS);
export const MAX_COUNT_LIMIT = Math.max(...COUNT_LIMIT_OPTIONS);

export const CLEANUP_SCHEDULE_OPTIONS = ["off", "daily", "weekly"];
export const CLEANUP_AGE_DAYS_OPTIONS = [7, 30, 90];
export const TURN_MINUTES_OPTIONS = [0, 2, 5, 10];
export const TIMER_SEC_OPTIONS = [0, 3, 10];

export const DEFAULT_SETTINGS = {
  budgetBytes: 2000 * BYTES_PER_MB,
  countLimit: 500,
  cleanupSchedule: "off",
  cleanupAgeDays: 90,
  protectStarred: true,
  turnMinutes: 0,
  usageSharing: false,
  lastCleanupAt: null,
  gateLockedUntil: null,
  cameraFacing: "back",
  orientationLock: false,
  timerSec: 0,
  soundsEnabled: true,
  voiceEnabled: true,
  parentTipsDismissed: false,
  unseenCleanupCount: 0,
};
