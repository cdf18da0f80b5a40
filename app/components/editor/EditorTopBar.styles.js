import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

// Extends the touch target of Save to 72 pt, above and below its face.
const SAVE_BUTTON_PADDING = 6;

export const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  start: { flexGrow: 1, alignItems: "flex-start" },
  end: { flexGrow: 1, alignItems: "flex-end" },
  saveButton: { paddingVertical: SAVE_BUTTON_PADDING },
  saveFace: {
    aspectRatio: 1.4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    backgroundColor: colors.success,
    boxShadow: `0 4px 0 ${colors.successShade}`,
  },
});
