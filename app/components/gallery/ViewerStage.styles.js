import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0 },
  tile: { position: "absolute", overflow: "hidden", pointerEvents: "none" },
});
