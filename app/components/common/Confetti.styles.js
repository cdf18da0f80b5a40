import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  piece: { position: "absolute", opacity: 0 },
  mascot: { position: "absolute", right: -spacing.md, bottom: 250, opacity: 0 },
});

const OFF_SCREEN = { opacity: 0, transform: [{ translateX: 140 }, { rotate: "20deg" }] };
const ON_SCREEN = { opacity: 1, transform: [{ translateX: 0 }, { rotate: "-12deg" }] };

export const slideInOut = {
  animationName: { from: OFF_SCREEN, "20%": ON_SCREEN, "80%": ON_SCREEN, to: OFF_SCREEN },
  animationDuration: "1.6s",
};

export const fadeInOut = {
  animationName: { "20%": { opacity: 1 }, "70%": { opacity: 1 } },
  animationDuration: "1.4s",
};
