import {
  createMediaItem,
  createMediaItems,
  getTimestampDaysAgo,
} from "../../test/support/mediaFixtures";
import {
  launchMedia,
  launchMediaWithItems,
  SAMPLE_RECIPE,
} from "../../test/support/mediaStoreSetup";

const NOW = "2027-01-08T12:00:00.000Z";

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

function addVideo(media, fields) {
  const file = media.services.files.addTemporaryFile({ extension: "mov", durationSec: 4.8 });
  return media.addItem({ kind: "video", file, durationSec: 5, ...fields });
}

describe("a capture", () => {
  test("resolves with a complete MediaItem", async () => {
    const media = await launchMediaWithItems([]);
    const file = media.services.files.addTemporaryFile({
      byteCount: 1234,
      widthPx: 4000,
      heightPx: 3000,
    });

    const item = await media.addItem({ kind: "photo", file });

    expect(item).toEqual({
      id: expect.any(String),
      kind: "photo",
      filePath: `media/${item.id}.jpg`,
      thumbPath: `media/thumbnails/${item.id}.jpg`,
      createdAt: NOW,
      widthPx: 4000,
      heightPx: 3000,
      durationSec: null,
      isMuted: false,
      bytes: 1234,
      starred: false,
      sourceId: null,
      savedToLibraryAt: null,
      deletedAt: null,
    });
  });

  test("moves the file and its thumbnail into the document directory", async () => {
    const media = await launchMediaWithItems([]);

    const item = await media.addPhoto();

    expect(media.services.files.getDocumentPaths()).toEqual([item.filePath, item.thumbPath]);
    expect(media.services.files.getTemporaryUris()).toEqual([]);
  });

  test("of a video keeps its extension, decoded duration and isMuted", async () => {
    const item = await addVideo(await launchMediaWithItems([]), { isMuted: true });

    expect(item).toMatchObject({
      filePath: `media/${item.id}.mov`,
      durationSec: 4.8,
      isMuted: true,
    });
  });
});

describe("capture order", () => {
  test("holds for 100 concurrent captures within one millisecond, also after a restart", async () => {
    const media = await launchMediaWithItems([]);

    const items = await Promise.all(Array.from({ length: 100 }, () => media.addPhoto()));

    const newestFirst = [...items].reverse();
    expect(media.getActiveItems()).toEqual(newestFirst);
    expect((await launchMedia(media.services)).getActiveItems()).toEqual(newestFirst);
  });

  test.each([
    ["the time zone moves west", "2027-01-08T21:00:00+09:00", "2027-01-08T04:01:00-08:00"],
    ["the clock is set back", "2027-01-08T12:00:00Z", "2027-01-08T04:00:00Z"],
  ])("holds when %s between captures", async (_, firstTime, secondTime) => {
    const media = await launchMediaWithItems([]);
    jest.setSystemTime(new Date(firstTime));
    const firstItem = await media.addPhoto();
    jest.setSystemTime(new Date(secondTime));
    const secondItem = await media.addPhoto();

    expect((await launchMedia(media.services)).getActiveItems()).toEqual([secondItem, firstItem]);
  });
});

describe("an edit", () => {
  test("is stored with its recipe beside the unchanged original", async () => {
    const original = createMediaItem();
    const media = await launchMediaWithItems([original]);

    const edit = await media.addPhoto({ sourceId: original.id, recipe: SAMPLE_RECIPE });

    expect(media.getActiveItems()).toEqual([{ ...edit, sourceId: original.id }, original]);
    expect(await media.loadRecipe(edit.id)).toEqual(SAMPLE_RECIPE);
  });

  test("is standalone when its original was removed before the save", async () => {
    const original = createMediaItem({ deletedAt: getTimestampDaysAgo(0) });
    const media = await launchMediaWithItems([original]);

    expect(await media.addPhoto({ sourceId: original.id })).toMatchObject({ sourceId: null });
  });

  test("with 50,000 stroke points takes less than half of Android's 2 MB value limit", async () => {
    const media = await launchMediaWithItems([]);
    const points = Array.from({ length: 100_000 }, (_, index) => Math.sin(index));
    const recipe = { ...SAMPLE_RECIPE, strokes: [{ color: "#FF0000", width: 0.02, points }] };

    const edit = await media.addPhoto({ recipe });

    expect(media.services.keyValueStore.getEntries()[`recipe:${edit.id}`].length).toBeLessThan(
      1_000_000,
    );
  });

  test("has a null recipe when the stored one is corrupt", async () => {
    const media = await launchMediaWithItems([]);
    const edit = await media.addPhoto({ recipe: SAMPLE_RECIPE });
    media.services.keyValueStore.setText(`recipe:${edit.id}`, '{"stickers":');

    expect(await media.loadRecipe(edit.id)).toBeNull();
  });
});

describe("a thumbnail failure", () => {
  test("keeps the photo, with a null thumbPath", async () => {
    const media = await launchMediaWithItems([]);
    media.services.images.setFailing("createResizedCopy");

    const item = await media.addPhoto();

    expect(media.getActiveItems()).toEqual([{ ...item, thumbPath: null }]);
  });

  test("keeps the video, with the elapsed time as its duration", async () => {
    const media = await launchMediaWithItems([]);
    media.services.videos.setFailing("createPoster");

    expect(await addVideo(media)).toMatchObject({ thumbPath: null, durationSec: 5 });
  });
});

describe("a failed write", () => {
  const getStoredData = ({ files, keyValueStore }) => ({
    documentPaths: files.getDocumentPaths(),
    temporaryUris: files.getTemporaryUris(),
    entries: keyValueStore.getEntries(),
  });

  test.each([
    ["files", "moveToDocuments"],
    ["files", "getFileInfo"],
    ["keyValueStore", "setItem"],
  ])("in %s.%s leaves only the earlier items", async (serviceName, operationName) => {
    const items = createMediaItems(2);
    const media = await launchMediaWithItems(items);
    const storedData = getStoredData(media.services);
    media.services[serviceName].setFailing(operationName);

    await expect(media.addPhoto()).rejects.toThrow(operationName);

    expect(media.getActiveItems()).toEqual(items);
    expect(getStoredData(media.services)).toEqual(storedData);
  });

  test("of an edit's record removes the recipe that was written before it", async () => {
    const media = await launchMediaWithItems([]);
    const { keyValueStore } = media.services;
    keyValueStore.setItem
      .mockImplementationOnce(keyValueStore.setText)
      .mockRejectedValueOnce(new Error("Disk full"));

    await expect(media.addPhoto({ recipe: SAMPLE_RECIPE })).rejects.toThrow("Disk full");

    expect(keyValueStore.getEntries()).toEqual({});
  });

  test("that left an empty file is rejected", async () => {
    const media = await launchMediaWithItems([]);
    const file = media.services.files.addTemporaryFile({ byteCount: 0 });

    await expect(media.addItem({ kind: "photo", file })).rejects.toThrow("missing or empty");

    expect(media.services.files.getDocumentPaths()).toEqual([]);
  });

  test("does not block the next capture", async () => {
    const media = await launchMediaWithItems([]);
    media.services.keyValueStore.setItem.mockRejectedValueOnce(new Error("Disk full"));

    const [, secondResult] = await Promise.allSettled([media.addPhoto(), media.addPhoto()]);

    expect(media.getActiveItems()).toEqual([secondResult.value]);
  });
});
