import { Canvas, Picture } from "@shopify/react-native-skia";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useBasePicture } from "../../hooks/editor/useBasePicture";
import { useBrushLayer } from "../../hooks/editor/useBrushLayer";
import { useCanvasGesture } from "../../hooks/editor/useCanvasGesture";
import { useStickerImages } from "../../hooks/editor/useStickerImages";
import { useStickerLayer } from "../../hooks/editor/useStickerLayer";
import { getRemainingPointCount } from "../../utils/editRecipe";
import { fadeIn } from "../common/animations";
import { styles } from "./EditorCanvas.styles";
import { StickerSelection } from "./StickerSelection";

/** Draws the recipe in `photoRect`, and takes touches on the whole stage around it. */
export function EditorCanvas({ session, editor, brush, isDrawing, photoRect }) {
  const { t } = useTranslation();
  const { recipe, selection, addStroke, replaceSticker, removeSticker } = editor;
  const { x: left, y: top, width, height } = photoRect;

  const stickerImages = useStickerImages(session.imageLoader, recipe);
  const basePicture = useBasePicture({ photo: session.photo, recipe, stickerImages, photoRect });
  const brushLayer = useBrushLayer({
    brush,
    photoRect,
    maxPointCount: getRemainingPointCount(recipe),
    onStroke: addStroke,
  });
  const stickerLayer = useStickerLayer({
    selection,
    stickerImages,
    photoRect,
    onTransform: replaceSticker,
    onRemove: removeSticker,
  });
  const gesture = useCanvasGesture({
    photoRect,
    isDrawing,
    onBrushTouch: brushLayer.handleTouch,
    onStickerTouch: stickerLayer.handleTouch,
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.touchArea, fadeIn]}>
        <View
          accessible
          role="img"
          aria-label={t("editor.photo")}
          style={[styles.photo, { left, top, width, height }]}
        >
          <Canvas style={styles.canvas}>
            <Picture picture={basePicture} />
            <Picture picture={brushLayer.picture} />
            <Picture picture={stickerLayer.picture} />
          </Canvas>
        </View>
        {!isDrawing && recipe.stickers.length > 0 && (
          <StickerSelection
            selection={selection}
            photoRect={photoRect}
            onTransform={replaceSticker}
            onRemove={removeSticker}
          />
        )}
      </Animated.View>
    </GestureDetector>
  );
}
