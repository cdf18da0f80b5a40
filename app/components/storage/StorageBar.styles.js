import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  bar: {
    height: spacing.md,
    flexDirection: "row",
    gap: spacing.xs / 2,
    overflow: "hidden",
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  segment: { flexShrink: 1, minWidth: spacing.sm },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg },
  legendEntry: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full },
});
