import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg + spacing.xs,
    overflow: "hidden",
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  tint: { position: "absolute", inset: 0 },
  details: { flex: 1, alignItems: "flex-start", gap: spacing.sm },
  dots: { flexDirection: "row", gap: spacing.xs },
  dot: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.overlayBorder,
  },
});
