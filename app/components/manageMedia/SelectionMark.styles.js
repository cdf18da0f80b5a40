import { StyleSheet } from "react-native";
import { colors, radii, spacing, withOpacity } from "../../theme";

export const styles = StyleSheet.create({
  outline: {
    position: "absolute",
    inset: 0,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.md,
  },
  circle: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.sm,
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radii.full,
    backgroundColor: withOpacity(colors.black, 0.3),
  },
  selectedCircle: { borderColor: colors.accent, backgroundColor: colors.accent },
});
