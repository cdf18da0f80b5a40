import { useState } from "react";
import Animated from "react-native-reanimated";
import { useIsAppActive } from "../../hooks/useIsAppActive";
import { useMediaItem } from "../../hooks/useMediaItem";
import { useTimeout } from "../../hooks/useTimeout";
import { logError } from "../../utils/logError";
import { BlurredBackdrop } from "./BlurredBackdrop";
import { MediaPage } from "./MediaPage";
import { crossFade, styles } from "./Slide.styles";

const SLIDE_DURATION_MS = 4000;

/**
 * Calls `onFinish` after SLIDE_DURATION_MS as the current slide. A video's progress restarts that
 * time, so it plays through, while a missing or stalled video is shown like a photo.
 */
export function Slide({ itemId, isVisible, isCurrent, onFinish }) {
  const item = useMediaItem(itemId);
  const isRunning = useIsAppActive() && isCurrent;
  const [playedSec, setPlayedSec] = useState(0);
  useTimeout(onFinish, isRunning ? SLIDE_DURATION_MS : null, playedSec);

  const player = {
    isPlaying: true,
    onProgress: ({ currentSec }) => setPlayedSec(currentSec),
    onEnd: onFinish,
    onError: logError,
  };

  return (
    <Animated.View
      testID={isCurrent ? "current-slide" : undefined}
      style={[styles.slide, { opacity: isVisible ? 1 : 0 }, crossFade]}
    >
      <BlurredBackdrop item={item} />
      <MediaPage itemId={itemId} player={isCurrent ? player : null} />
    </Animated.View>
  );
}
