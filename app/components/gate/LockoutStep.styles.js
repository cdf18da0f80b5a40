import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  countdown: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  // The font's digits differ in width; the minimum keeps the card from resizing each second.
  time: { minWidth: 76 },
});
