import { useEffect } from "react";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { durations } from "../../theme";
import { styles } from "./ShutterFlash.styles";

// Kept faint, because a burst repeats the flash several times a second.
const FLASH_OPACITY = 0.35;

export function ShutterFlash({ flashCount }) {
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (flashCount === 0) return;
    opacity.set(FLASH_OPACITY);
    opacity.set(withTiming(0, { duration: durations.slow, reduceMotion: ReduceMotion.Never }));
  }, [opacity, flashCount]);

  return <Animated.View style={[styles.flash, opacityStyle]} />;
}
