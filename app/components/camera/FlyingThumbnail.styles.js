import { StyleSheet } from "react-native";
import { colors, durations, radii, shadows } from "../../theme";

export const styles = StyleSheet.create({
  photo: {
    position: "absolute",
    width: 150,
    height: 196,
    overflow: "hidden",
    borderWidth: 6,
    borderColor: colors.white,
    borderRadius: radii.md,
    boxShadow: shadows.raised,
    opacity: 0,
    pointerEvents: "none",
  },
});

function createKeyframe({ x, y, degrees, scale, opacity }) {
  const transform = [{ translateX: x }, { translateY: y }, { rotate: `${degrees}deg` }, { scale }];
  return { opacity, transform };
}

const END_TRANSFORM = { x: 0, y: 0, degrees: -5, scale: 0.34 };

export const captureAnimation = {
  animationName: {
    from: createKeyframe({ x: 130, y: -300, degrees: 0, scale: 1.5, opacity: 0 }),
    "20%": createKeyframe({ x: 120, y: -290, degrees: -4, scale: 1.1, opacity: 1 }),
    "50%": createKeyframe({ x: 100, y: -260, degrees: -10, scale: 1, opacity: 1 }),
    "90%": createKeyframe({ ...END_TRANSFORM, opacity: 1 }),
    to: createKeyframe({ ...END_TRANSFORM, opacity: 0 }),
  },
  animationDuration: "1s",
  animationTimingFunction: "ease-in-out",
};

export const repeatCaptureAnimation = {
  animationName: {
    from: createKeyframe({ x: 30, y: -110, degrees: -12, scale: 0.6, opacity: 1 }),
    "85%": createKeyframe({ ...END_TRANSFORM, opacity: 1 }),
    to: createKeyframe({ ...END_TRANSFORM, opacity: 0 }),
  },
  animationDuration: durations.slow,
};
