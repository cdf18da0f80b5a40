import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  // Touches pass through to the pager.
  body: { flex: 1, justifyContent: "flex-end", padding: spacing.lg, pointerEvents: "none" },
});
