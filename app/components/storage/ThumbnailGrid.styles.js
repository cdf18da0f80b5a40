import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  grid: { alignSelf: "center" },
  cell: { padding: spacing.xs / 2 },
  thumbnail: {
    aspectRatio: 1,
    flexDirection: "row",
    justifyContent: "flex-end",
    gap: spacing.xs,
    overflow: "hidden",
    padding: spacing.xs,
    borderRadius: radii.sm,
  },
  badge: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
});
