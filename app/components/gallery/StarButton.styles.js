import { StyleSheet } from "react-native";
import { colors, radii } from "../../theme";

export const styles = StyleSheet.create({
  particleOrigin: { position: "absolute", pointerEvents: "none" },
  particle: {
    width: 8,
    height: 16,
    borderRadius: radii.full,
    backgroundColor: colors.accentLight,
    opacity: 0,
  },
});

export const particleAnimation = {
  animationName: {
    from: { opacity: 1, transform: [{ translateY: -20 }, { scale: 1 }] },
    "60%": { opacity: 1 },
    to: { opacity: 0, transform: [{ translateY: -76 }, { scale: 0.5 }] },
  },
  animationDuration: "0.5s",
  animationTimingFunction: "ease-out",
};
