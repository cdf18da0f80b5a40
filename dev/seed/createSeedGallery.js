import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { getMediaPath, getThumbnailPath } from "../../app/storage/mediaFiles";
import { SAMPLE_PHOTOS, SAMPLE_VIDEOS } from "../photos";
import { createSeedId } from "./createSeedId";

const PHOTOS = Object.values(SAMPLE_PHOTOS);
const MIN_ITEMS_PER_DAY = 6;
const MAX_DAY_COUNT = 120;
const VIDEO_INTERVAL = 7;
const STAR_INTERVAL = 4;
const SAVED_INTERVAL = 8;
const THUMBNAIL_BYTES = 30_000;
const VIDEO_BYTES_PER_SEC = 500_000;

/** Returns the size that a phone's capture would have: 2 to 3.2 MB for a photo. */
function getTypicalBytes({ durationSec }, index) {
  return durationSec ? durationSec * VIDEO_BYTES_PER_SEC : 2_000_000 + (index % 7) * 200_000;
}

function getSample(index) {
  const isVideo = index % VIDEO_INTERVAL === 2;
  return isVideo ? SAMPLE_VIDEOS[index % SAMPLE_VIDEOS.length] : PHOTOS[index % PHOTOS.length];
}

function toTimestamp(timeMs) {
  return timeMs === undefined ? null : new Date(timeMs).toISOString();
}

function createEntry({ sample, createdAtMs, starred = false, savedAtMs, deletedAtMs }, index) {
  const { uri, posterUri = uri, widthPx, heightPx, durationSec = null } = sample;
  const id = createSeedId(index);
  const item = {
    id,
    kind: durationSec ? "video" : "photo",
    filePath: getMediaPath(id, durationSec ? "webm" : "jpg"),
    thumbPath: getThumbnailPath(id),
    createdAt: toTimestamp(createdAtMs),
    widthPx,
    heightPx,
    durationSec,
    isMuted: false,
    bytes: getTypicalBytes(sample, index),
    starred,
    sourceId: null,
    savedToLibraryAt: toTimestamp(savedAtMs),
    deletedAt: toTimestamp(deletedAtMs),
  };
  const fileEntries = [
    [item.filePath, { sampleUri: uri, bytes: item.bytes, modifiedAtMs: createdAtMs, durationSec }],
    [item.thumbPath, { sampleUri: posterUri, bytes: THUMBNAIL_BYTES, modifiedAtMs: createdAtMs }],
  ];
  return { item, fileEntries };
}

/** Creates MediaItems, newest first, and their files by path. */
export function createSeedGallery({ items = 0, removed = 0, burst = 0 }, nowMs) {
  const itemsPerDay = Math.max(MIN_ITEMS_PER_DAY, Math.ceil(items / MAX_DAY_COUNT));

  const burstCaptures = Array.from({ length: burst }, (_, index) => ({
    sample: SAMPLE_PHOTOS.dogs,
    createdAtMs: nowMs - (index + 1) * 1000,
  }));

  const activeCaptures = Array.from({ length: items }, (_, index) => {
    const ageMs =
      Math.floor(index / itemsPerDay) * millisecondsInDay +
      ((index % itemsPerDay) + 1) * millisecondsInMinute +
      burst * 1000;
    return {
      sample: getSample(index),
      createdAtMs: nowMs - ageMs,
      starred: index % STAR_INTERVAL === 1,
      savedAtMs: index % SAVED_INTERVAL === 5 ? nowMs : undefined,
    };
  });

  const removedCaptures = Array.from({ length: removed }, (_, index) => ({
    sample: getSample(index + 3),
    createdAtMs: nowMs - 30 * millisecondsInDay - index * millisecondsInMinute,
    deletedAtMs: nowMs - (index / removed) * 6 * millisecondsInDay,
  }));

  const entries = [...burstCaptures, ...activeCaptures, ...removedCaptures].map(createEntry);
  return {
    items: entries.map((entry) => entry.item),
    filesByPath: Object.fromEntries(entries.flatMap((entry) => entry.fileEntries)),
  };
}
