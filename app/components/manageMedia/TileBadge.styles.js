import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    right: spacing.sm,
    bottom: spacing.sm,
    minHeight: 22,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  raised: { bottom: spacing.xxl + spacing.xs },
});
