import { Skia } from "@shopify/react-native-skia";
import { STICKER_ASSETS } from "../../assets/stickers";
import { listFrameStickerIds } from "./frameCatalog";
import { STICKER_IDS } from "./stickerCatalog";

// Images are read as bytes because Data.fromURI never settles for a missing file on Android.
function decodeImage(bytes, sourceName) {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error(`decodeImage: ${sourceName} (${bytes.length} bytes) is not an image`);
  return image;
}

/** Returns the ids of the stickers that `recipe` draws, including those of its frame. */
export function listRecipeStickerIds({ stickers, frameId }) {
  return [...stickers.map((sticker) => sticker.stickerId), ...listFrameStickerIds(frameId)];
}

/** Loads each image once, and owns it until `dispose`. A failed load can be retried. */
export function createImageLoader(files) {
  const imagePromises = new Map();

  function loadImage(sourceName, readBytes) {
    if (!imagePromises.has(sourceName)) {
      const imagePromise = readBytes()
        .then((bytes) => decodeImage(bytes, sourceName))
        .catch((error) => {
          imagePromises.delete(sourceName);
          throw error;
        });
      imagePromises.set(sourceName, imagePromise);
    }
    return imagePromises.get(sourceName);
  }

  async function loadStickerEntry(stickerId) {
    const image = await loadImage(stickerId, () => files.readAssetBytes(STICKER_ASSETS[stickerId]));
    return [stickerId, image];
  }

  return {
    loadPhoto: (uri) => loadImage(uri, () => files.readBytes(uri)),
    /** Like `loadPhoto`, for a caller that has read the `bytes` of `uri` itself. */
    decodePhoto: (uri, bytes) => loadImage(uri, async () => bytes),

    /** Resolves with an object from sticker id to image. Ids outside the catalog are omitted. */
    async loadStickerImages(stickerIds) {
      const knownIds = STICKER_IDS.filter((stickerId) => stickerIds.includes(stickerId));
      return Object.fromEntries(await Promise.all(knownIds.map(loadStickerEntry)));
    },

    /** Disposes every image, including those that are still loading. Never rejects. */
    async dispose() {
      const ownedPromises = [...imagePromises.values()];
      imagePromises.clear();
      const results = await Promise.allSettled(ownedPromises);
      results.forEach((result) => result.value?.dispose());
    },
  };
}

/** Resolves with the result of `callback(imageLoader)`, then disposes the loaded images. */
export async function runWithImageLoader(files, callback) {
  const imageLoader = createImageLoader(files);
  try {
    return await callback(imageLoader);
  } finally {
    await imageLoader.dispose();
  }
}
