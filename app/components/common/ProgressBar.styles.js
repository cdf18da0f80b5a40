import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  track: {
    height: spacing.sm,
    overflow: "hidden",
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: { height: "100%", borderRadius: radii.full, backgroundColor: colors.accent },
});
