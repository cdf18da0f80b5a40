import { StyleSheet } from "react-native";
import { colors, radii, shadows, spacing } from "../../theme";

export const styles = StyleSheet.create({
  container: { alignItems: "center", paddingTop: spacing.xl, pointerEvents: "none" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
    boxShadow: shadows.dangerGlow,
  },
  // The digits differ in width, which would resize the pill every second.
  time: { minWidth: 60 },
});
