import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  controls: { gap: spacing.sm, padding: spacing.md },
  label: { paddingHorizontal: spacing.xs },
});
