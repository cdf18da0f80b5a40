import { useDerivedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { drawSticker } from "../../rendering/drawSticker";
import { recordPicture } from "../../rendering/recordPicture";
import { applyStickerTouch } from "../../utils/stickerGesture";
import { usePictureDisposal } from "./usePictureDisposal";

/** Draws and moves stickers on the UI thread, and reports each gesture's result when it ends. */
export function useStickerLayer({ selection, stickerImages, photoRect, onTransform, onRemove }) {
  const { gestureState, selectedSticker } = selection;

  const picture = useDerivedValue(() => {
    const { stickers, selectedIndex } = gestureState.get();
    const selected = selectedSticker.get();
    return recordPicture((canvas) => {
      stickers.forEach((sticker, index) => {
        const displayed = selected && index === selectedIndex ? selected : sticker;
        drawSticker(canvas, { sticker: displayed, stickerImages, size: photoRect });
      });
    });
  });
  usePictureDisposal(picture);

  const handleTouch = (touch) => {
    "worklet";
    const { selectedIndex } = gestureState.get();
    const { state, outcome } = applyStickerTouch(gestureState.get(), touch, photoRect);
    gestureState.set(state);
    if (outcome === "transformed") {
      scheduleOnRN(onTransform, selectedIndex, state.stickers[selectedIndex]);
    } else if (outcome === "removed") {
      scheduleOnRN(onRemove, selectedIndex);
    }
  };

  return { picture, handleTouch };
}
