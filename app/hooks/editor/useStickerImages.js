import { useEffect, useState } from "react";
import { listRecipeStickerIds } from "../../rendering/imageLoader";
import { logError } from "../../utils/logError";

/** Returns the images, by sticker id, that the stickers and frame of a recipe have needed so far. */
export function useStickerImages(imageLoader, { stickers, frameId }) {
  const [stickerImages, setStickerImages] = useState({});

  useEffect(() => {
    imageLoader
      .loadStickerImages(listRecipeStickerIds({ stickers, frameId }))
      .then((loadedImages) => {
        const hasNewImage = Object.keys(loadedImages).some((id) => !stickerImages[id]);
        if (hasNewImage) setStickerImages((current) => ({ ...current, ...loadedImages }));
      })
      .catch(logError);
  }, [imageLoader, stickers, frameId, stickerImages]);

  return stickerImages;
}
