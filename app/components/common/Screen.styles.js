import { StyleSheet } from "react-native";
import { colors } from "../../theme";

export const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
  background: { position: "absolute", inset: 0 },
  content: { flex: 1 },
  uncovered: { pointerEvents: "box-none" },
  covered: { pointerEvents: "none" },
});
