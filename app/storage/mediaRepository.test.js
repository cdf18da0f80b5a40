import {
  createMediaItem,
  createMediaItems,
  getTimestampDaysAgo,
} from "../../test/support/mediaFixtures";
import { getIds, launchMedia, launchMediaWithItems } from "../../test/support/mediaStoreSetup";

const NOW = "2027-01-08T12:00:00.000Z";

jest.useFakeTimers({ now: new Date(NOW) });

test.each([true, false])("setStarred stores %s", async (starred) => {
  const item = createMediaItem({ starred: !starred });
  const media = await launchMediaWithItems([item]);

  await media.setStarred([item.id], starred);

  expect((await launchMedia(media.services)).getItem(item.id)).toEqual({ ...item, starred });
});

test("setStarred ignores an unknown id", async () => {
  const media = await launchMediaWithItems([]);

  await media.setStarred(["unknown"], true);

  expect(media.services.keyValueStore.getEntries()).toEqual({});
});

test("markSavedToLibrary stores the current time", async () => {
  const item = createMediaItem();
  const media = await launchMediaWithItems([item]);

  await media.markSavedToLibrary(item.id);

  expect((await launchMedia(media.services)).getItem(item.id).savedToLibraryAt).toBe(NOW);
});

test("concurrent changes to one item are all stored", async () => {
  const item = createMediaItem();
  const media = await launchMediaWithItems([item]);

  await Promise.all([media.setStarred([item.id], true), media.markSavedToLibrary(item.id)]);

  const restartedMedia = await launchMedia(media.services);
  expect(restartedMedia.getItem(item.id)).toMatchObject({ starred: true, savedToLibraryAt: NOW });
});

describe("softDeleteItems", () => {
  test("moves the item to the removed list", async () => {
    const [keptItem, deletedItem] = createMediaItems(2);
    const media = await launchMediaWithItems([keptItem, deletedItem]);

    await media.softDeleteItems([deletedItem.id]);

    expect(media.getActiveItems()).toEqual([keptItem]);
    expect(media.getRemovedItems()).toEqual([{ ...deletedItem, deletedAt: NOW }]);
  });

  test("deletes no file", async () => {
    const item = createMediaItem();
    const media = await launchMediaWithItems([item]);

    await media.softDeleteItems([item.id]);

    expect(media.services.files.getDocumentPaths()).toEqual([item.filePath, item.thumbPath]);
  });

  test("keeps the deletedAt of an item that is already removed", async () => {
    const item = createMediaItem({ deletedAt: getTimestampDaysAgo(3) });
    const media = await launchMediaWithItems([item]);

    await media.softDeleteItems([item.id]);

    expect(media.getItem(item.id)).toEqual(item);
  });

  test("makes the edits of an original standalone", async () => {
    const original = createMediaItem();
    const edit = createMediaItem({ sourceId: original.id });
    const media = await launchMediaWithItems([original, edit]);

    await media.softDeleteItems([original.id]);

    expect(media.getActiveItems()).toEqual([{ ...edit, sourceId: null }]);
  });

  test("leaves the state equal to the stored records when one of its shards fails", async () => {
    const items = createMediaItems(3);
    const media = await launchMediaWithItems(items);
    media.services.keyValueStore.setItem.mockRejectedValueOnce(new Error("Disk full"));

    await expect(media.softDeleteItems(getIds(items))).rejects.toThrow("Disk full");

    expect(media.getRemovedItems()).toHaveLength(2);
    expect(media.getRemovedItems()).toEqual((await launchMedia(media.services)).getRemovedItems());
  });
});

describe("restoreItems", () => {
  test("returns the item to its index in the gallery", async () => {
    const items = createMediaItems(3, { starred: true });
    const media = await launchMediaWithItems(items);
    await media.softDeleteItems([items[1].id]);

    await media.restoreItems([items[1].id]);

    expect(media.getActiveItems()).toEqual(items);
  });

  test("applies a repeated id once", async () => {
    const item = createMediaItem({ deletedAt: NOW });
    const media = await launchMediaWithItems([item]);

    await media.restoreItems([item.id, item.id]);

    expect(getIds(media.getActiveItems())).toEqual([item.id]);
  });

  test("leaves the edits of a restored original standalone", async () => {
    const original = createMediaItem();
    const edit = createMediaItem({ sourceId: original.id });
    const media = await launchMediaWithItems([original, edit]);
    await media.softDeleteItems([original.id]);

    await media.restoreItems([original.id]);

    expect(media.getItem(edit.id).sourceId).toBeNull();
  });
});
