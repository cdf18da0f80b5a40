import {
  createMediaItem,
  createMediaItems,
  getTimestampDaysAgo,
} from "../../test/support/mediaFixtures";
import {
  getIds,
  launchMedia,
  launchMediaWithItems,
  SAMPLE_RECIPE,
} from "../../test/support/mediaStoreSetup";

describe("purgeItems", () => {
  test("removes the file, thumbnail, recipe and record", async () => {
    const media = await launchMediaWithItems([]);
    const edit = await media.addPhoto({ recipe: SAMPLE_RECIPE });
    await media.softDeleteItems([edit.id]);

    await media.purgeItems([edit.id]);

    expect(media.getItem(edit.id)).toBeNull();
    expect(media.services.files.getDocumentPaths()).toEqual([]);
    expect(media.services.keyValueStore.getEntries()).toEqual({});
  });

  test("removes the draft of the erased item only", async () => {
    const [erasedItem, keptItem] = [createMediaItem(), createMediaItem()];
    const media = await launchMediaWithItems([erasedItem, keptItem]);
    const { keyValueStore } = media.services;
    for (const { id } of [erasedItem, keptItem]) {
      keyValueStore.setJson(`editorDraft:${id}`, { sourceId: id, recipe: SAMPLE_RECIPE });
    }

    await media.purgeItems([erasedItem.id]);

    expect(await keyValueStore.getItem(`editorDraft:${erasedItem.id}`)).toBeNull();
    expect(await keyValueStore.getItem(`editorDraft:${keptItem.id}`)).not.toBeNull();
  });

  test("makes the edits of an active original standalone", async () => {
    const original = createMediaItem();
    const edit = createMediaItem({ sourceId: original.id });
    const media = await launchMediaWithItems([original, edit]);

    await media.purgeItems([original.id]);

    expect(media.getActiveItems()).toEqual([{ ...edit, sourceId: null }]);
  });

  test("succeeds on a disk that accepts no write until a file is deleted", async () => {
    const [keptItem, purgedItem] = createMediaItems(2, (index) => ({ id: `aa-${index}` }));
    const media = await launchMediaWithItems([keptItem, purgedItem]);
    const { files, keyValueStore } = media.services;
    keyValueStore.setItem.mockImplementation(async (key, text) => {
      if (files.getDocumentPaths().includes(purgedItem.filePath)) throw new Error("Disk full");
      keyValueStore.setText(key, text);
    });

    await media.purgeItems([purgedItem.id]);

    expect(keyValueStore.getJson("media:aa")).toEqual([keptItem]);
  });

  test("keeps the whole item when its file cannot be deleted", async () => {
    const items = createMediaItems(2);
    const media = await launchMediaWithItems(items);
    media.services.files.deleteFile.mockRejectedValueOnce(new Error("I/O error"));

    await expect(media.purgeItems(getIds(items))).rejects.toThrow("I/O error");

    const [keptItem] = media.getActiveItems();
    expect(media.services.files.getDocumentPaths()).toEqual([
      keptItem.filePath,
      keptItem.thumbPath,
    ]);
  });

  test("lists no item without a file when the record write fails", async () => {
    const item = createMediaItem();
    const media = await launchMediaWithItems([item]);
    media.services.keyValueStore.removeItem.mockRejectedValueOnce(new Error("I/O error"));

    await expect(media.purgeItems([item.id])).rejects.toThrow("I/O error");

    expect(media.getItem(item.id)).toBeNull();
    expect((await launchMedia(media.services)).getItem(item.id)).toBeNull();
  });
});

describe("purgeExpiredItems", () => {
  test("erases only the items that were removed at least 7 days ago", async () => {
    const activeItem = createMediaItem({ createdAt: getTimestampDaysAgo(400) });
    const retainedItem = createMediaItem({ deletedAt: getTimestampDaysAgo(6.9) });
    const expiredItem = createMediaItem({ deletedAt: getTimestampDaysAgo(7) });
    const media = await launchMediaWithItems([activeItem, retainedItem, expiredItem]);

    await media.purgeExpiredItems();

    expect(media.getActiveItems()).toEqual([activeItem]);
    expect(media.getRemovedItems()).toEqual([retainedItem]);
  });

  test("keeps an expired item that is restored before its batch runs", async () => {
    const item = createMediaItem({ deletedAt: getTimestampDaysAgo(8) });
    const media = await launchMediaWithItems([item]);

    await Promise.all([media.purgeExpiredItems(), media.restoreItems([item.id])]);

    expect(media.getActiveItems()).toEqual([{ ...item, deletedAt: null }]);
  });
});
