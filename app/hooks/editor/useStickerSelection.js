import { useEffect } from "react";
import { useDerivedValue, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";
import { springs } from "../../theme";
import { createStickerGestureState, syncStickers } from "../../utils/stickerGesture";

const POP_START_SCALE = 0.2;

/**
 * Mirrors `stickers` on the UI thread, where a finger selects and moves them without a React
 * render. `selectedSticker` is the selection as it is displayed, or null.
 */
export function useStickerSelection(stickers) {
  const gestureState = useSharedValue(createStickerGestureState(stickers));
  const popScale = useSharedValue(1);

  const selectedSticker = useDerivedValue(() => {
    const state = gestureState.get();
    const sticker = state.stickers[state.selectedIndex];
    return sticker ? { ...sticker, scale: sticker.scale * popScale.get() } : null;
  });

  useEffect(() => {
    scheduleOnUI(() => {
      "worklet";
      gestureState.set(syncStickers(gestureState.get(), stickers));
    });
  }, [gestureState, stickers]);

  function selectSticker(selectedIndex) {
    scheduleOnUI(() => {
      "worklet";
      gestureState.set({ ...gestureState.get(), stickers, selectedIndex, drag: null });
    });
  }

  function selectNewSticker(index) {
    selectSticker(index);
    popScale.set(POP_START_SCALE);
    popScale.set(withSpring(1, springs.pop));
  }

  return {
    gestureState,
    selectedSticker,
    selectNewSticker,
    clearSelection: () => selectSticker(-1),
  };
}
