export const MIN_BURST_PHOTO_COUNT = 5;
export const MAX_BURST_GAP_SEC = 3;

/**
 * Groups `items`, sorted newest first, into bursts of `{ id, photos, protectedIds }`. Favourites and
 * originals of edits are protected. A burst with no other photo is omitted, as none can be removed.
 */
export function findBursts(items) {
  const sequences = [];
  const originalIds = new Set();
  let previousTimeMs = Infinity;

  for (const item of items) {
    // An edit is not a capture, so it belongs to no burst.
    if (item.sourceId !== null) originalIds.add(item.sourceId);
    else if (item.kind === "photo") {
      const timeMs = Date.parse(item.createdAt);
      if (previousTimeMs - timeMs > MAX_BURST_GAP_SEC * 1000) sequences.push([]);
      sequences.at(-1).push(item);
      previousTimeMs = timeMs;
    }
  }

  const isProtected = (photo) => photo.starred || originalIds.has(photo.id);
  return sequences
    .filter((photos) => photos.length >= MIN_BURST_PHOTO_COUNT && !photos.every(isProtected))
    .map((photos) => ({
      id: photos[0].id,
      photos,
      protectedIds: new Set(photos.filter(isProtected).map((photo) => photo.id)),
    }));
}

/** Prefers a protected photo, then the largest file: a blurred JPEG compresses to fewer bytes. */
export function suggestKeptPhoto({ photos, protectedIds }) {
  return (
    photos.find((photo) => protectedIds.has(photo.id)) ??
    photos.reduce((largest, photo) => (photo.bytes > largest.bytes ? photo : largest))
  );
}

/** Returns the photos that "Keep one" removes from a burst. */
export function planBurstRemoval({ photos, protectedIds }, keptId) {
  return photos.filter((photo) => photo.id !== keptId && !protectedIds.has(photo.id));
}
