import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  column: { justifyContent: "center" },
  row: { flexDirection: "row", paddingBottom: spacing.xs },
});
