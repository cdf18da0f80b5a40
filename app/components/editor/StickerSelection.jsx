import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { getSelectionEdge, getStickerCenter, scaleSticker } from "../../utils/stickerGeometry";
import { StickerHandle } from "./StickerHandle";
import { styles } from "./StickerSelection.styles";

const ENLARGE_FACTOR = 1.25;

/** The outline and handles that follow the selected sticker on the UI thread. */
export function StickerSelection({ selection, photoRect, onTransform, onRemove }) {
  const { gestureState, selectedSticker } = selection;

  const outlineStyle = useAnimatedStyle(() => {
    const sticker = selectedSticker.get();
    if (!sticker) return { opacity: 0 };

    const edge = getSelectionEdge(sticker, photoRect);
    const center = getStickerCenter(sticker, photoRect);
    return {
      opacity: 1,
      width: edge,
      height: edge,
      transform: [
        { translateX: center.x - edge / 2 },
        { translateY: center.y - edge / 2 },
        { rotate: `${sticker.rotation}rad` },
      ],
    };
  });

  function removeSelectedSticker() {
    onRemove(gestureState.get().selectedIndex);
  }

  function enlargeSelectedSticker() {
    const { stickers, selectedIndex } = gestureState.get();
    const sticker = stickers[selectedIndex];
    if (sticker) onTransform(selectedIndex, scaleSticker(sticker, ENLARGE_FACTOR, photoRect));
  }

  return (
    <View style={[styles.origin, { left: photoRect.x, top: photoRect.y }]}>
      <Animated.View style={[styles.outline, outlineStyle]} />
      <StickerHandle
        name="remove"
        selectedSticker={selectedSticker}
        photoRect={photoRect}
        onActivate={removeSelectedSticker}
      />
      <StickerHandle
        name="resize"
        selectedSticker={selectedSticker}
        photoRect={photoRect}
        onActivate={enlargeSelectedSticker}
      />
    </View>
  );
}
