import { cubicBezier, useReducedMotion } from "react-native-reanimated";
import { durations } from "../../theme";

// Styles for Animated components. They are CSS animations, which run on the UI thread.

export const fadeIn = {
  animationName: { from: { opacity: 0 } },
  animationDuration: durations.normal,
};

export const slideIn = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 40 }] } },
  animationDuration: durations.expand,
  animationTimingFunction: "ease-out",
};

export const popIn = {
  animationName: { from: { opacity: 0, transform: [{ scale: 0.5 }] } },
  animationDuration: durations.slow,
  animationTimingFunction: cubicBezier(0.34, 1.56, 0.64, 1),
};

/** Returns `animation`, or `reducedAnimation` while Reduce Motion is on. */
export function useMotion(animation, reducedAnimation = fadeIn) {
  return useReducedMotion() ? reducedAnimation : animation;
}
