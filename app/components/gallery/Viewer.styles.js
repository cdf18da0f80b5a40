import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  screen: { backgroundColor: "transparent" },
  controls: { flex: 1, justifyContent: "space-between", pointerEvents: "box-none" },
});
