import { createContext, use } from "react";
import Animated from "react-native-reanimated";
import { durations } from "../../theme";
import { useMotion } from "../common/animations";

// The shorter way round that undoes each rotation of the device.
const COUNTER_ROTATIONS = { 0: "0deg", 90: "-90deg", 180: "180deg", 270: "90deg" };

const rotationTransition = {
  transitionProperty: "transform",
  transitionDuration: durations.normal,
};

/** The device rotation, in degrees, that icons compensate for. */
export const IconRotationContext = createContext(0);

/** Keeps `children` upright for the child, while the screen itself stays portrait. */
export function UprightIcon({ children }) {
  const rotate = COUNTER_ROTATIONS[use(IconRotationContext)];
  const transition = useMotion(rotationTransition, null);

  return (
    <Animated.View testID="upright-icon" style={[{ transform: [{ rotate }] }, transition]}>
      {children}
    </Animated.View>
  );
}
