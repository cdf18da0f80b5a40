import { millisecondsInDay } from "date-fns/constants";
import * as fc from "fast-check";
import {
  createMediaItem,
  createMediaItems,
  getTimestampDaysAgo,
} from "../../test/support/mediaFixtures";
import {
  getNextCleanupAtMs,
  getRetentionDaysLeft,
  isCleanupDue,
  isRetentionExpired,
  planCleanup,
  sumBytes,
} from "./cleanup";
import { BYTES_PER_MB, CLEANUP_AGE_DAYS_OPTIONS, DEFAULT_SETTINGS } from "./settings";

const nowMs = Date.parse("2027-01-08T12:00:00Z");

jest.useFakeTimers({ now: nowMs });

function getPlan(items, settings) {
  return planCleanup({ items, settings: { ...DEFAULT_SETTINGS, ...settings }, nowMs });
}

describe("planCleanup", () => {
  test("removes the oldest item when the count is one above countLimit", () => {
    const items = createMediaItems(51);

    expect(getPlan(items, { countLimit: 50 })).toEqual([items.at(-1)]);
  });

  test("removes nothing when the total equals budgetBytes", () => {
    const items = createMediaItems(2, { bytes: 125 * BYTES_PER_MB });

    expect(getPlan(items, { budgetBytes: 250 * BYTES_PER_MB })).toEqual([]);
  });

  test("removes an item only once its age exceeds cleanupAgeDays", () => {
    const itemAtThreshold = createMediaItem({ createdAt: getTimestampDaysAgo(7) });
    const olderItem = createMediaItem({ createdAt: getTimestampDaysAgo(7.001) });

    expect(getPlan([itemAtThreshold, olderItem], { cleanupAgeDays: 7 })).toEqual([olderItem]);
  });

  test("stays over budgetBytes when only protected items remain", () => {
    const items = createMediaItems(3, { bytes: 100 * BYTES_PER_MB, starred: true });

    expect(getPlan(items, { budgetBytes: 250 * BYTES_PER_MB })).toEqual([]);
  });

  test("does not count removed items against countLimit", () => {
    const items = [...createMediaItems(50), createMediaItem({ deletedAt: getTimestampDaysAgo(1) })];

    expect(getPlan(items, { countLimit: 50 })).toEqual([]);
  });
});

describe("planCleanup for any items and settings", () => {
  const itemArbitrary = fc
    .record({
      createdAt: fc.nat(100).map(getTimestampDaysAgo),
      bytes: fc.integer({ min: 1, max: 100 }),
      starred: fc.boolean(),
      deletedAt: fc.constantFrom(null, null, null, getTimestampDaysAgo(1)),
    })
    .map(createMediaItem);
  const itemsArbitrary = fc.array(itemArbitrary, { maxLength: 30, size: "max" });
  const settingsArbitrary = fc.record({
    budgetBytes: fc.nat(1500),
    countLimit: fc.nat(30),
    cleanupAgeDays: fc.constantFrom(...CLEANUP_AGE_DAYS_OPTIONS),
    protectStarred: fc.boolean(),
  });

  const isProtected = (item, settings) => settings.protectStarred && item.starred;
  const isTooOld = (item, settings) =>
    nowMs - Date.parse(item.createdAt) > settings.cleanupAgeDays * millisecondsInDay;
  const exceedsLimits = (items, settings) =>
    items.length > settings.countLimit || sumBytes(items) > settings.budgetBytes;

  function assertForAnyPlan(verifyPlan) {
    fc.assert(
      fc.property(itemsArbitrary, settingsArbitrary, (items, settings) => {
        const plan = getPlan(items, settings);
        const keptItems = items.filter((item) => item.deletedAt === null && !plan.includes(item));
        const keptCandidates = keptItems.filter((item) => !isProtected(item, settings));
        verifyPlan({ items, settings, plan, keptItems, keptCandidates });
      }),
      { numRuns: 300 },
    );
  }

  test("excludes protected and already removed items", () => {
    assertForAnyPlan(({ plan, settings }) => {
      expect(plan.filter((item) => isProtected(item, settings) || item.deletedAt)).toEqual([]);
    });
  });

  test("removes candidates oldest first", () => {
    assertForAnyPlan(({ plan, keptCandidates }) => {
      const sortedDates = [...plan, ...keptCandidates].map((item) => item.createdAt).sort();

      expect(plan.map((item) => item.createdAt)).toEqual(sortedDates.slice(0, plan.length));
    });
  });

  test("keeps no candidate older than cleanupAgeDays", () => {
    assertForAnyPlan(({ keptCandidates, settings }) => {
      expect(keptCandidates.filter((item) => isTooOld(item, settings))).toEqual([]);
    });
  });

  test("meets both limits unless only protected items remain", () => {
    assertForAnyPlan(({ keptItems, keptCandidates, settings }) => {
      fc.pre(keptCandidates.length > 0);

      expect(exceedsLimits(keptItems, settings)).toBe(false);
    });
  });

  test("removes no more than the rules require", () => {
    assertForAnyPlan(({ plan, keptItems, settings }) => {
      fc.pre(plan.length > 0 && !isTooOld(plan.at(-1), settings));

      expect(exceedsLimits([...keptItems, plan.at(-1)], settings)).toBe(true);
    });
  });

  test("removes nothing on a second run", () => {
    assertForAnyPlan(({ keptItems, settings }) => {
      expect(getPlan(keptItems, settings)).toEqual([]);
    });
  });

  test("does not depend on the order of items", () => {
    assertForAnyPlan(({ items, settings, plan }) => {
      expect(getPlan([...items].reverse(), settings)).toEqual(plan);
    });
  });
});

test.each([
  ["off", 100, false],
  ["off", null, false],
  ["daily", null, true],
  ["daily", 0.99, false],
  ["daily", 1, true],
  ["weekly", 6.99, false],
  ["weekly", 7, true],
  ["weekly", -1, true],
])(
  "isCleanupDue with schedule %s, %s days after the last run, is %s",
  (cleanupSchedule, dayCount, expected) => {
    const lastCleanupAt = dayCount === null ? null : getTimestampDaysAgo(dayCount);

    expect(isCleanupDue({ settings: { cleanupSchedule, lastCleanupAt }, nowMs })).toBe(expected);
  },
);

test("getNextCleanupAtMs is one interval after lastCleanupAt", () => {
  const settings = { cleanupSchedule: "weekly", lastCleanupAt: getTimestampDaysAgo(2) };

  expect(getNextCleanupAtMs(settings, nowMs)).toBe(nowMs + 5 * millisecondsInDay);
});

test.each([
  [-3, 7],
  [0, 7],
  [1, 6],
  [6.99, 1],
  [7, 0],
  [30, 0],
])("getRetentionDaysLeft %d days after removal is %d", (dayCount, expected) => {
  const item = createMediaItem({ deletedAt: getTimestampDaysAgo(dayCount) });

  expect(getRetentionDaysLeft(item, nowMs)).toBe(expected);
});

test("isRetentionExpired is false for an old item that is not removed", () => {
  const item = createMediaItem({ createdAt: getTimestampDaysAgo(400) });

  expect(isRetentionExpired(item, nowMs)).toBe(false);
});
