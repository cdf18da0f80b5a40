import { StyleSheet } from "react-native";
import { radii, sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.parentButton,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  compact: { minHeight: sizes.parentControl, borderRadius: radii.sm },
  label: { flexShrink: 1 },
});
