import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm },
  key: {
    flex: 1,
    minHeight: sizes.parentControl,
    maxHeight: sizes.mainAction,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  submitKey: { borderColor: colors.accent, backgroundColor: colors.accent },
});
