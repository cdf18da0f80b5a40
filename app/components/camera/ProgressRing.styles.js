import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  // An SVG circle starts at three o'clock.
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }], pointerEvents: "none" },
});
