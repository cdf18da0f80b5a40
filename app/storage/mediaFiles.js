import * as v from "valibot";
import { logError } from "../utils/logError";
import { mediaItemSchema } from "./schemas";

export const MEDIA_DIRECTORY = "media";
export const THUMBNAIL_DIRECTORY = `${MEDIA_DIRECTORY}/thumbnails`;

const THUMBNAIL_OPTIONS = { maxEdgePx: 512 };

export function getMediaPath(id, extension) {
  return `${MEDIA_DIRECTORY}/${id}.${extension}`;
}

export function getThumbnailPath(id) {
  return `${THUMBNAIL_DIRECTORY}/${id}.jpg`;
}

/** Returns a MediaItem that has no thumbnail yet. Throws when `fields` do not make a valid one. */
export function createItemRecord(fields) {
  return v.parse(mediaItemSchema, {
    thumbPath: null,
    widthPx: 0,
    heightPx: 0,
    durationSec: null,
    isMuted: false,
    starred: false,
    sourceId: null,
    savedToLibraryAt: null,
    deletedAt: null,
    ...fields,
  });
}

/**
 * Stores a thumbnail of `item`, and resolves with `item` plus the dimensions and duration that
 * decoding revealed. Never rejects: after a failure the item has a null `thumbPath`.
 */
export async function attachThumbnail({ files, images, videos }, item) {
  let thumbnail;
  try {
    const uri = files.getUri(item.filePath);
    thumbnail = await (item.kind === "video"
      ? videos.createPoster(uri, THUMBNAIL_OPTIONS)
      : images.createResizedCopy(uri, THUMBNAIL_OPTIONS));

    const thumbPath = getThumbnailPath(item.id);
    const measuredItem = v.parse(mediaItemSchema, {
      ...item,
      thumbPath,
      widthPx: thumbnail.sourceWidthPx,
      heightPx: thumbnail.sourceHeightPx,
      durationSec: thumbnail.durationSec ?? item.durationSec,
    });
    await files.moveToDocuments(thumbnail.uri, thumbPath);
    return measuredItem;
  } catch (error) {
    logError(error);
    if (thumbnail) await files.deleteTemporaryFile(thumbnail.uri).catch(logError);
    return { ...item, thumbPath: null };
  }
}
