import { createMediaItem, createMediaItems } from "../../test/support/mediaFixtures";
import {
  createMediaDriver,
  createSeededServices,
  launchMedia,
} from "../../test/support/mediaStoreSetup";

const createUnloadedMedia = (items) => createMediaDriver(createSeededServices(items));

describe("loadItems", () => {
  test("changes status from loading to ready", async () => {
    const media = createUnloadedMedia([]);
    expect(media.store.getState().status).toBe("loading");

    await media.loadItems();

    expect(media.store.getState().status).toBe("ready");
  });

  test("reads the shards once when it is called repeatedly", async () => {
    const media = createUnloadedMedia([createMediaItem()]);

    await Promise.all([media.loadItems(), media.loadItems()]);

    expect(media.services.keyValueStore.multiGet).toHaveBeenCalledTimes(1);
  });

  test("runs before a capture that is written to an unread shard", async () => {
    const earlierItem = createMediaItem({ id: "aa-earlier" });
    const media = createUnloadedMedia([earlierItem]);
    media.services.crypto.createId.mockReturnValueOnce("aa-new");

    const newItem = await media.addPhoto();

    expect(media.services.keyValueStore.getJson("media:aa")).toEqual([earlierItem, newItem]);
  });

  test("finds every file and star after the container path has changed", async () => {
    const media = createUnloadedMedia([]);
    const item = await media.addPhoto();
    await media.setStarred([item.id], true);
    const { files } = media.services;
    files.setDocumentDirectoryUri("file:///container-2/Documents/");

    const restartedMedia = await launchMedia(media.services);

    expect(restartedMedia.getActiveItems()).toEqual([{ ...item, starred: true }]);
    expect(files.getFile(files.getUri(item.filePath))).not.toBeNull();
  });
});

describe("corrupt data", () => {
  const validItem = createMediaItem({ id: "aa-valid" });

  test.each([
    ["null", null],
    ["a number", 7],
    ["an invalid field", createMediaItem({ id: "aa-corrupt", createdAt: "yesterday" })],
    ["an id of another shard", createMediaItem({ id: "bb-misplaced" })],
  ])("a record with %s is skipped, and the rest of its shard loads", async (_, corruptRecord) => {
    const media = createUnloadedMedia([]);
    media.services.keyValueStore.setJson("media:aa", [corruptRecord, validItem]);

    await media.loadItems();

    expect(media.getActiveItems()).toEqual([validItem]);
  });

  test.each(['[{"id":"bb', "{}", ""])("the other shards load when one holds %p", async (text) => {
    const media = createUnloadedMedia([validItem]);
    media.services.keyValueStore.setText("media:bb", text);

    await media.loadItems();

    expect(media.getActiveItems()).toEqual([validItem]);
  });
});

describe.each(["getAllKeys", "multiGet"])("when %s fails", (operationName) => {
  const items = createMediaItems(3);
  let media;

  beforeEach(() => {
    media = createUnloadedMedia(items);
    media.services.keyValueStore.setFailing(operationName);
  });

  test("status becomes failed", async () => {
    await expect(media.loadItems()).rejects.toThrow(operationName);

    expect(media.store.getState().status).toBe("failed");
  });

  test("a later loadItems call retries", async () => {
    await expect(media.loadItems()).rejects.toThrow(operationName);
    media.services.keyValueStore.setFailing(operationName, false);

    await media.loadItems();

    expect(media.store.getState().status).toBe("ready");
    expect(media.getActiveItems()).toEqual(items);
  });

  test.each(["addPhoto", "reconcileItems"])(
    "%s changes no record and no file",
    async (actionName) => {
      const { files, keyValueStore } = media.services;
      const entries = keyValueStore.getEntries();
      const documentPaths = files.getDocumentPaths();

      await expect(media[actionName]()).rejects.toThrow(operationName);

      expect(keyValueStore.getEntries()).toEqual(entries);
      expect(files.getDocumentPaths()).toEqual(documentPaths);
      expect(files.getTemporaryUris()).toEqual([]);
    },
  );
});
