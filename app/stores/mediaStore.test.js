import { createMediaItems, getTimestampDaysAgo } from "../../test/support/mediaFixtures";
import {
  createMediaDriver,
  createSeededServices,
  getIds,
  launchMediaWithItems,
} from "../../test/support/mediaStoreSetup";
import { selectActiveIds, selectNewestItem, selectStarredIds } from "./mediaSelectors";

const ITEM_COUNT = 5000;
const SHARD_COUNT = 256;
// A batch holds 100 items, plus the rest of its last shard.
const MAX_BATCH_ITEM_COUNT = 100 + Math.ceil(ITEM_COUNT / SHARD_COUNT);

/** Every third item is starred, and every tenth is an edit of an item in a distant shard. */
function createLargeGallery(overrides) {
  const items = createMediaItems(ITEM_COUNT, overrides);
  return items.map((item, index) => ({
    ...item,
    starred: index % 3 === 0,
    sourceId: index % 10 === 0 && item.deletedAt === null ? items.at(index - 101).id : null,
  }));
}

function getWrittenKeys({ keyValueStore }) {
  const calls = [...keyValueStore.setItem.mock.calls, ...keyValueStore.removeItem.mock.calls];
  return calls.map(([key]) => key);
}

/** Returns a Set that collects each of `items` as soon as one of its fields is read. */
function trackVisitedItems(items) {
  const visitedItems = new Set();
  for (const item of items) {
    for (const [field, value] of Object.entries(item)) {
      Object.defineProperty(item, field, {
        get() {
          visitedItems.add(item);
          return value;
        },
      });
    }
  }
  return visitedItems;
}

/** Captures at the first call of `operation`, and resolves with how many calls it waited for. */
async function countCallsBeforeCapture(media, operation) {
  await new Promise((resolve) => {
    operation.mockImplementationOnce((...args) => {
      resolve(media.addPhoto());
      return operation.getMockImplementation()(...args);
    });
  });
  const [captureOrder] = media.services.crypto.createId.mock.invocationCallOrder;
  return operation.mock.invocationCallOrder.filter((order) => order < captureOrder).length;
}

describe("work at 5,000 items", () => {
  describe("start-up", () => {
    test("reads each shard once, at most 8 in a call", async () => {
      const { services } = await launchMediaWithItems(createLargeGallery());

      const keyBatches = services.keyValueStore.multiGet.mock.calls.map(([keys]) => keys);
      expect(keyBatches.flat()).toHaveLength(SHARD_COUNT);
      expect(Math.max(...keyBatches.map((keys) => keys.length))).toBe(8);
    });

    test("writes no key and opens no file when records and files agree", async () => {
      const { services } = await launchMediaWithItems(createLargeGallery());

      expect(getWrittenKeys(services)).toEqual([]);
      expect(services.files.getFileInfo).not.toHaveBeenCalled();
      expect(services.images.createResizedCopy).not.toHaveBeenCalled();
    });
  });

  describe.each([
    ["a star", (media, items) => media.setStarred([items[2500].id], true)],
    ["a capture", (media) => media.addPhoto()],
  ])("%s", (_, runAction) => {
    test("writes one key", async () => {
      const items = createLargeGallery();
      const media = await launchMediaWithItems(items);

      await runAction(media, items);

      expect(getWrittenKeys(media.services)).toEqual([expect.stringMatching(/^media:/)]);
    });

    test("reads fewer than 40 records: one shard and a binary search", async () => {
      const items = createLargeGallery();
      const media = await launchMediaWithItems(items);
      [selectActiveIds, selectStarredIds, selectNewestItem].forEach(media.store.subscribe);
      const visitedItems = trackVisitedItems(media.getActiveItems());

      await runAction(media, items);

      expect(visitedItems.size).toBeGreaterThan(0);
      expect(visitedItems.size).toBeLessThan(40);
    });
  });

  test.each([
    ["setStarred", {}],
    ["softDeleteItems", {}],
    ["restoreItems", { deletedAt: getTimestampDaysAgo(1) }],
    ["purgeItems", {}],
    ["purgeExpiredItems", { deletedAt: getTimestampDaysAgo(8) }],
  ])("%s on all items writes each key once", async (actionName, overrides) => {
    const items = createLargeGallery(overrides);
    const media = await launchMediaWithItems(items);

    await media[actionName](getIds(items), true);

    const writtenKeys = getWrittenKeys(media.services);
    expect(writtenKeys).toHaveLength(SHARD_COUNT);
    expect(new Set(writtenKeys).size).toBe(SHARD_COUNT);
  });

  test("softDeleteItems on all items notifies subscribers once", async () => {
    const items = createLargeGallery();
    const media = await launchMediaWithItems(items);
    const listener = jest.fn();
    media.store.subscribe(listener);

    await media.softDeleteItems(getIds(items));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("a capture during a purge of all items waits for one batch", async () => {
    const items = createLargeGallery();
    const media = await launchMediaWithItems(items);
    const deletionCount = countCallsBeforeCapture(media, media.services.files.deleteFile);

    await media.purgeItems(getIds(items));

    // Each item has a file and a thumbnail.
    expect(await deletionCount).toBeLessThanOrEqual(2 * MAX_BATCH_ITEM_COUNT);
  });

  test("a capture during the recovery of all items waits for one batch", async () => {
    const media = createMediaDriver(createSeededServices(createLargeGallery()));
    media.services.keyValueStore.clearEntries();
    const fileInfoCount = countCallsBeforeCapture(media, media.services.files.getFileInfo);

    await media.reconcileItems();

    expect(await fileInfoCount).toBeLessThanOrEqual(MAX_BATCH_ITEM_COUNT);
  });
});
