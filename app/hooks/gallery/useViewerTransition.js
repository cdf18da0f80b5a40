import { useEffect, useState } from "react";
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { durations } from "../../theme";
import { useTimeout } from "../useTimeout";

// With Reduce Motion on, the same progress drives a fade.
const TIMING = { easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never };

/** Animates `progress` from 0 to 1 on mount, and back to 0 between `closeViewer` and `onClosed`. */
export function useViewerTransition(onClosed) {
  const [isClosing, setIsClosing] = useState(false);
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const duration = isClosing ? durations.slow : durations.expand;

  useEffect(() => {
    progress.set(withTiming(isClosing ? 0 : 1, { ...TIMING, duration }));
  }, [progress, isClosing, duration]);
  useTimeout(onClosed, isClosing ? duration : null);

  return { progress, fadeStyle, closeViewer: () => setIsClosing(true) };
}
