import { useEffect } from "react";
import { useAnimatedReaction } from "react-native-reanimated";
import { runAfterPaint, waitForPaint } from "../../rendering/paintScheduling";

/** Disposes each value of the shared value `picture` once it is no longer on screen. */
export function usePictureDisposal(picture) {
  useAnimatedReaction(
    () => picture.get(),
    (current, previous) => {
      if (previous && previous !== current) runAfterPaint(() => previous.dispose());
    },
  );

  useEffect(() => {
    return () => {
      // Read after the wait, during which the reaction can still replace and dispose a picture.
      waitForPaint().then(() => picture.get().dispose());
    };
  }, [picture]);
}
