import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.sm },
  explanation: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  cell: { padding: spacing.sm },
});
