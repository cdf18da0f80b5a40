import { View } from "react-native";
import Animated from "react-native-reanimated";
import { durations } from "../../theme";
import { styles } from "./ProgressBar.styles";

const widthTransition = {
  transitionProperty: "width",
  transitionDuration: durations.expand,
  transitionTimingFunction: "linear",
};

/** A bar filled to `progress`, from 0 to 1. */
export function ProgressBar({ label, progress, style }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, { width: `${progress * 100}%` }, widthTransition]} />
    </View>
  );
}
