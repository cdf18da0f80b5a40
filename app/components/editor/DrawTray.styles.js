import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  tray: {
    flex: 1,
    width: "100%",
    maxWidth: sizes.maxDialogWidth,
    alignSelf: "center",
    justifyContent: "space-around",
    paddingHorizontal: spacing.md,
  },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  widths: { gap: spacing.sm, marginHorizontal: spacing.xs },
  colorRing: {
    flexShrink: 1,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.full,
  },
  selectedRing: { borderColor: colors.text },
  circle: { aspectRatio: 1, borderRadius: radii.full },
  clearButton: {
    width: "auto",
    flexDirection: "row",
    gap: spacing.sm,
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.md,
  },

  sideTray: { justifyContent: "center", gap: spacing.xl, paddingHorizontal: spacing.xl },
  sideColors: { flexWrap: "wrap", rowGap: spacing.md },
  sideActions: { gap: spacing.xl },
});
