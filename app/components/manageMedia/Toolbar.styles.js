import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing, withOpacity } from "../../theme";

export const styles = StyleSheet.create({
  toolbar: {
    alignItems: "center",
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    // A full-screen preview shows through.
    backgroundColor: withOpacity(colors.surface, 0.85),
  },
  actions: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  mainAction: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  buttons: { flexGrow: 1, flexDirection: "row", gap: spacing.sm },
  button: {
    flexGrow: 1,
    minWidth: sizes.parentControl,
    minHeight: sizes.parentButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
  destructive: { backgroundColor: withOpacity(colors.danger, 0.16) },
});
