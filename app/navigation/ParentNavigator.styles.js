import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  stack: { flex: 1 },
  coveredStack: { pointerEvents: "none" },
  gate: { position: "absolute", inset: 0 },
});
