import { createMediaItem, createMediaItems } from "../../test/support/mediaFixtures";
import {
  createSeededServices,
  launchMedia,
  launchMediaWithItems,
  SAMPLE_RECIPE,
} from "../../test/support/mediaStoreSetup";

describe("a file without a record", () => {
  test("returns starred, with its kind, date and dimensions, when the store is empty", async () => {
    const items = createMediaItems(4, (index) => ({ kind: index % 2 ? "video" : "photo" }));
    const services = createSeededServices(items);
    services.keyValueStore.clearEntries();

    const media = await launchMedia(services);

    expect(media.getActiveItems()).toEqual(items.map((item) => ({ ...item, starred: true })));
  });

  test.each([
    ["its shard is truncated", (item) => JSON.stringify([item]).slice(0, 40)],
    ["its record is invalid", (item) => JSON.stringify([{ ...item, bytes: "many" }])],
    ["its record has a wrong path", (item) => JSON.stringify([{ ...item, filePath: "media/x" }])],
  ])("returns starred when %s", async (_, createShardText) => {
    const damagedItem = createMediaItem({ id: "aa-damaged" });
    const intactItem = createMediaItem({ id: "bb-intact" });
    const services = createSeededServices([damagedItem, intactItem]);
    services.keyValueStore.setText("media:aa", createShardText(damagedItem));

    const media = await launchMedia(services);

    expect(media.getActiveItems()).toEqual([intactItem, { ...damagedItem, starred: true }]);
  });

  test("returns without a thumbnail when it cannot be decoded", async () => {
    const services = createSeededServices();
    services.files.addDocumentFile("media/aa-1.jpg");
    services.images.setFailing("createResizedCopy");

    const media = await launchMedia(services);

    expect(media.getItem("aa-1")).toMatchObject({ starred: true, thumbPath: null });
  });

  test("is deleted when it is empty", async () => {
    const services = createSeededServices();
    services.files.addDocumentFile("media/aa-1.jpg", { byteCount: 0 });

    const media = await launchMedia(services);

    expect(media.getActiveItems()).toEqual([]);
    expect(services.files.getDocumentPaths()).toEqual([]);
  });

  test("is ignored when it is not a photo or video", async () => {
    const services = createSeededServices();
    services.files.addDocumentFile("media/.nomedia", { byteCount: 0 });

    const media = await launchMedia(services);

    expect(media.getActiveItems()).toEqual([]);
    expect(services.files.getDocumentPaths()).toEqual(["media/.nomedia"]);
  });

  test("keeps its thumbnail and recipe when getFileInfo fails", async () => {
    const item = createMediaItem();
    const services = createSeededServices([item]);
    services.keyValueStore.clearEntries();
    services.keyValueStore.setJson(`recipe:${item.id}`, SAMPLE_RECIPE);
    services.files.setFailing("getFileInfo");

    const media = await launchMedia(services);

    expect(services.files.getDocumentPaths()).toEqual([item.filePath, item.thumbPath]);
    expect(await media.loadRecipe(item.id)).toEqual(SAMPLE_RECIPE);
  });
});

test("a draft without an item is removed", async () => {
  const services = createSeededServices();
  const { id } = createMediaItem();
  services.keyValueStore.setJson(`editorDraft:${id}`, { sourceId: id, recipe: SAMPLE_RECIPE });

  await launchMedia(services);

  expect(services.keyValueStore.getEntries()).toEqual({});
});

describe("a record whose file is not listed", () => {
  const item = createMediaItem();

  test("is dropped with its thumbnail and recipe when the file is missing", async () => {
    const services = createSeededServices([item]);
    services.keyValueStore.setJson(`recipe:${item.id}`, SAMPLE_RECIPE);
    await services.files.deleteFile(item.filePath);

    await launchMedia(services);

    expect(services.keyValueStore.getEntries()).toEqual({});
    expect(services.files.getDocumentPaths()).toEqual([]);
  });

  test("is kept when getFileInfo finds the file", async () => {
    const services = createSeededServices([item]);
    services.files.listFileNames.mockResolvedValue([]);

    expect((await launchMedia(services)).getActiveItems()).toEqual([item]);
  });

  test("is kept when getFileInfo fails", async () => {
    const services = createSeededServices([item]);
    services.files.listFileNames.mockResolvedValue([]);
    services.files.setFailing("getFileInfo");

    expect((await launchMedia(services)).getActiveItems()).toEqual([item]);
  });

  test("is kept when listFileNames fails", async () => {
    const media = await launchMediaWithItems([item]);
    media.services.files.setFailing("listFileNames");

    await expect(media.reconcileItems()).rejects.toThrow("listFileNames");

    expect(media.getActiveItems()).toEqual([item]);
  });
});

describe("a thumbnail", () => {
  test("that failed at capture is generated at the next start", async () => {
    const media = await launchMediaWithItems([]);
    media.services.images.createResizedCopy.mockRejectedValueOnce(new Error("Out of memory"));
    const item = await media.addPhoto();

    const restartedMedia = await launchMedia(media.services);

    expect(restartedMedia.getItem(item.id)).toEqual({
      ...item,
      thumbPath: `media/thumbnails/${item.id}.jpg`,
      widthPx: 3024,
      heightPx: 4032,
    });
  });

  test("whose file is missing is generated again", async () => {
    const item = createMediaItem();
    const services = createSeededServices([item]);
    await services.files.deleteFile(item.thumbPath);

    await launchMedia(services);

    expect(services.files.getDocumentPaths()).toContain(item.thumbPath);
  });

  test("that is missing and cannot be generated gets a null thumbPath", async () => {
    const item = createMediaItem();
    const services = createSeededServices([item]);
    await services.files.deleteFile(item.thumbPath);
    services.images.setFailing("createResizedCopy");

    expect((await launchMedia(services)).getItem(item.id)).toEqual({ ...item, thumbPath: null });
  });
});

test("temporary files of earlier launches are deleted", async () => {
  const services = createSeededServices();
  services.files.addTemporaryFile({ extension: "mov" });
  services.files.markTemporaryFilesStale();
  const currentFile = services.files.addTemporaryFile();

  await launchMedia(services);

  expect(services.files.getTemporaryUris()).toEqual([currentFile.uri]);
});
