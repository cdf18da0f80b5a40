import { StyleSheet } from "react-native";
import { colors, radii, shadows, sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  container: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.md,
    left: spacing.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  snackbar: {
    width: "100%",
    maxWidth: sizes.maxDialogWidth,
    minHeight: sizes.parentButton,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderColor: colors.overlayBorder,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.raised,
  },
  text: { flex: 1, padding: spacing.sm },
});
