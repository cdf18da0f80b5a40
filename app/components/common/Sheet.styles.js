import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  scrim: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrimStrong,
  },
  tabletScrim: { justifyContent: "center" },
  card: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.maxDialogWidth,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: spacing.lg + spacing.xs },
});
