import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  toggle: {
    flexDirection: "row",
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.overlayBorder,
    borderRadius: radii.md + spacing.xs,
    backgroundColor: colors.overlay,
  },
  mode: {
    width: 70,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
  },
  narrowMode: { width: 60, height: 48 },
  selectedMode: { backgroundColor: colors.accent },
  zoomChip: { borderRadius: radii.full },
  mutedBadge: { padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.overlay },
});
