import { StyleSheet } from "react-native";
import { radii, sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.mainAction,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  stacked: {
    flexDirection: "column",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  label: { flexShrink: 1 },
});
