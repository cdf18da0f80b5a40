import { useEffect } from "react";
import { useSharedValue } from "react-native-reanimated";
import { drawEditRecipe } from "../../rendering/drawEditRecipe";
import { waitForPaint } from "../../rendering/paintScheduling";
import { recordPicture } from "../../rendering/recordPicture";

const createEmptyPicture = () => recordPicture(() => {});

/** Returns a shared Picture of the layers below the stickers, recorded once for each change. */
export function useBasePicture({ photo, recipe, stickerImages, photoRect }) {
  const { filterId, frameId, strokes } = recipe;
  const { width, height } = photoRect;
  const basePicture = useSharedValue(createEmptyPicture);

  useEffect(() => {
    const picture = recordPicture((canvas) =>
      drawEditRecipe(canvas, {
        photo,
        recipe: { filterId, frameId, strokes, stickers: [] },
        stickerImages,
        size: { width, height },
      }),
    );
    basePicture.set(picture);

    return () => {
      waitForPaint().then(() => picture.dispose());
    };
  }, [basePicture, photo, filterId, frameId, strokes, stickerImages, width, height]);

  return basePicture;
}
