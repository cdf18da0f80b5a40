import { getMediaPath, getThumbnailPath } from "../../app/storage/mediaFiles";
import { createChangedShards } from "../../app/storage/mediaShards";

const HOUR_MS = 3_600_000;

let itemCount = 0;

/** Returns a UUID. Consecutive values of `sequenceNumber` fall into different shards. */
function createFixtureId(sequenceNumber) {
  const shardDigits = (sequenceNumber % 256).toString(16).padStart(2, "0");
  return `${shardDigits}ffffff-0000-4000-8000-${sequenceNumber.toString(16).padStart(12, "0")}`;
}

/**
 * Returns a valid MediaItem: by default an unstarred 2 MB photo, taken about an hour ago and later
 * than the previous fixture. `kind: "video"` gives a 5 s video.
 */
export function createMediaItem(overrides = {}) {
  itemCount += 1;
  const { id = createFixtureId(itemCount), kind = "photo" } = overrides;
  const isVideo = kind === "video";
  return {
    id,
    kind,
    filePath: getMediaPath(id, isVideo ? "mp4" : "jpg"),
    thumbPath: getThumbnailPath(id),
    createdAt: new Date(Date.now() - HOUR_MS + itemCount).toISOString(),
    widthPx: isVideo ? 720 : 3024,
    heightPx: isVideo ? 1280 : 4032,
    durationSec: isVideo ? 5 : null,
    isMuted: false,
    bytes: 2_000_000,
    starred: false,
    sourceId: null,
    savedToLibraryAt: null,
    deletedAt: null,
    ...overrides,
  };
}

/** Returns `count` items, newest first and a minute apart. `overrides` can be a function of the index. */
export function createMediaItems(count, overrides = {}) {
  const newestMs = Date.now() - HOUR_MS;
  return Array.from({ length: count }, (_, index) =>
    createMediaItem({
      createdAt: new Date(newestMs - index * 60_000).toISOString(),
      ...(typeof overrides === "function" ? overrides(index) : overrides),
    }),
  );
}

export function getTimestampDaysAgo(dayCount) {
  return new Date(Date.now() - dayCount * 24 * HOUR_MS).toISOString();
}

/**
 * Synchronously adds the records, files and thumbnails of `items` to the fake services. Call it
 * before the media store loads. `fileBytes` is the content of every file, for tests that decode one.
 */
export function seedMediaItems({ files, keyValueStore }, items, { fileBytes } = {}) {
  for (const item of items) {
    const metadata = {
      bytes: fileBytes,
      byteCount: item.bytes,
      widthPx: item.widthPx,
      heightPx: item.heightPx,
      durationSec: item.durationSec,
      modifiedAtMs: Date.parse(item.createdAt),
    };
    files.addDocumentFile(item.filePath, metadata);
    if (item.thumbPath) files.addDocumentFile(item.thumbPath, metadata);
  }

  const shards = createChangedShards({}, { savedItems: items, droppedIds: [] });
  for (const [key, shard] of Object.entries(shards)) {
    keyValueStore.setJson(key, [...(keyValueStore.getJson(key) ?? []), ...Object.values(shard)]);
  }
}
