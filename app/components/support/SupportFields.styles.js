import { StyleSheet } from "react-native";
import { colors, radii, spacing, typography } from "../../theme";

export const styles = StyleSheet.create({
  topics: { backgroundColor: colors.surface },
  // At this height the field, its label and its error fit above the keyboard of a 568 pt screen.
  message: {
    ...typography.body,
    height: 152,
    padding: spacing.md,
    borderRadius: radii.sm + spacing.xs,
    color: colors.text,
  },
});
