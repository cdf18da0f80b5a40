import { useAnimatedReaction } from "react-native-reanimated";
import { runAfterPaint } from "./paintScheduling";

/** Disposes each value of the shared value `picture` once its replacement has been drawn. */
export function useReplacedPictureDisposal(picture) {
  useAnimatedReaction(
    () => picture.get(),
    (current, previous) => {
      if (previous && previous !== current) runAfterPaint(() => previous.dispose());
    },
  );
}
