import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Circle, Svg } from "react-native-svg";
import { colors, withOpacity } from "../../theme";
import { styles } from "./ProgressRing.styles";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const TRACK_COLOR = withOpacity(colors.white, 0.28);

/**
 * A ring centred on its parent, filled clockwise from the top. It moves from `initialProgress` to
 * each new `progress` (0 to 1) in `durationMs`.
 */
export function ProgressRing({
  size,
  strokeWidth,
  color,
  trackColor = TRACK_COLOR,
  initialProgress,
  progress,
  durationMs,
}) {
  const center = size / 2;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: "none" };
  const drawnProgress = useSharedValue(initialProgress ?? progress);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnProgress.get()),
  }));

  useEffect(() => {
    // The ring tells the time, so Reduce Motion must not skip it to the end.
    const timing = {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    drawnProgress.set(withTiming(progress, timing));
  }, [drawnProgress, progress, durationMs]);

  return (
    <View style={styles.ring}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={trackColor} />
        <AnimatedCircle
          {...circleProps}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={arcProps}
        />
      </Svg>
    </View>
  );
}
