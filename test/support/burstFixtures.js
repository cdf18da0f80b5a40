import { createMediaItems } from "./mediaFixtures";

/** Returns `count` photos, newest first and `gapMs` apart. The newest is `ageMinutes` old. */
export function createBurstPhotos(count, { gapMs = 1000, ageMinutes = 1, overridesByIndex } = {}) {
  const newestMs = Date.now() - ageMinutes * 60_000;
  return createMediaItems(count, (index) => ({
    createdAt: new Date(newestMs - index * gapMs).toISOString(),
    ...overridesByIndex?.[index],
  }));
}
