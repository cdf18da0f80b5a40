import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  banner: {
    width: "100%",
    maxWidth: sizes.maxDialogWidth,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.lg,
    backgroundColor: colors.overlay,
  },
  found: { borderColor: colors.success },
  text: { flex: 1 },
  closeButton: { borderWidth: 0, backgroundColor: "transparent" },
});
