import { StyleSheet } from "react-native";
import { colors, radii, shadows, spacing } from "../../theme";

export const styles = StyleSheet.create({
  cells: { flexDirection: "row", gap: spacing.md },
  cell: {
    width: 56,
    height: 68,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    boxShadow: shadows.accentGlowSoft,
  },
});
