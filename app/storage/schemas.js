import * as v from "valibot";
import {
  CLEANUP_AGE_DAYS_OPTIONS,
  CLEANUP_SCHEDULE_OPTIONS,
  MAX_BUDGET_BYTES,
  MAX_COUNT_LIMIT,
  MIN_BUDGET_BYTES,
  MIN_COUNT_LIMIT,
  TIMER_SEC_OPTIONS,
  TURN_MINUTES_OPTIONS,
} from "../utils/settings";

const idSchema = v.pipe(v.string(), v.nonEmpty());
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
// JSON stores an infinite number as null, which would make the record unreadable.
const finiteNumberSchema = v.pipe(v.number(), v.finite());
// Android cannot read a value above about 2 MB. Four decimals keep 50,000 points under 1 MB, and
// resolve 0.3 px of a 3,000 px image.
const coordinateSchema = v.pipe(
  finiteNumberSchema,
  v.transform((fraction) => Math.round(fraction * 10_000) / 10_000),
);

export const mediaItemSchema = v.object({
  id: idSchema,
  kind: v.picklist(["photo", "video"]),
  filePath: v.string(),
  thumbPath: v.nullable(v.string()),
  createdAt: timestampSchema,
  widthPx: countSchema,
  heightPx: countSchema,
  durationSec: v.nullable(finiteNumberSchema),
  isMuted: v.boolean(),
  bytes: countSchema,
  starred: v.boolean(),
  sourceId: v.nullable(idSchema),
  savedToLibraryAt: v.nullable(timestampSchema),
  deletedAt: v.nullable(timestampSchema),
});

export const recipeSchema = v.object({
  filterId: v.nullable(v.string()),
  stickers: v.array(
    v.object({
      stickerId: v.string(),
      x: finiteNumberSchema,
      y: finiteNumberSchema,
      scale: finiteNumberSchema,
      rotation: finiteNumberSchema,
    }),
  ),
  strokes: v.array(
    v.object({ color: v.string(), width: finiteNumberSchema, points: v.array(coordinateSchema) }),
  ),
  frameId: v.nullable(v.string()),
});

/** Every field is optional: a missing one takes its value from DEFAULT_SETTINGS. */
export const settingsSchema = v.partial(
  v.object({
    budgetBytes: v.pipe(countSchema, v.minValue(MIN_BUDGET_BYTES), v.maxValue(MAX_BUDGET_BYTES)),
    countLimit: v.pipe(countSchema, v.minValue(MIN_COUNT_LIMIT), v.maxValue(MAX_COUNT_LIMIT)),
    cleanupSchedule: v.picklist(CLEANUP_SCHEDULE_OPTIONS),
    cleanupAgeDays: v.picklist(CLEANUP_AGE_DAYS_OPTIONS),
    protectStarred: v.boolean(),
    turnMinutes: v.picklist(TURN_MINUTES_OPTIONS),
    usageSharing: v.boolean(),
    lastCleanupAt: v.nullable(timestampSchema),
    gateLockedUntil: v.nullable(timestampSchema),
    cameraFacing: v.picklist(["front", "back"]),
    orientationLock: v.boolean(),
    timerSec: v.picklist(TIMER_SEC_OPTIONS),
    soundsEnabled: v.boolean(),
    voiceEnabled: v.boolean(),
    parentTipsDismissed: v.boolean(),
    unseenCleanupCount: countSchema,
  }),
);
