import { createPicture } from "@shopify/react-native-skia";
import { useEffect } from "react";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";
import { drawEditRecipe } from "../../rendering/drawEditRecipe";
import { waitForPaint } from "./paintScheduling";

const createEmptyPicture = () => createPicture(() => {});

/** Returns a shared Picture of the layers below the stickers, recorded once for each change. */
export function useBasePicture({ photo, recipe, stickerImages, photoRect }) {
  const { filterId, frameId, strokes } = recipe;
  const { width, height } = photoRect;
  const basePicture = useSharedValue(createEmptyPicture);

  useEffect(() => {
    const picture = createPicture((canvas) =>
      drawEditRecipe(canvas, {
        photo,
        recipe: { filterId, frameId, strokes, stickers: [] },
        stickerImages,
        size: { width, height },
      }),
    );
    scheduleOnUI(() => {
      "worklet";
      basePicture.set(picture);
    });

    return () => {
      waitForPaint().then(() => picture.dispose());
    };
  }, [basePicture, photo, filterId, frameId, strokes, stickerImages, width, height]);

  return basePicture;
}
