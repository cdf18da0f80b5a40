import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

const BORDER_WIDTH = 4;

export const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  pending: { borderStyle: "dashed" },
  photo: { borderRadius: radii.lg - BORDER_WIDTH },
  check: {
    position: "absolute",
    right: spacing.sm,
    bottom: spacing.sm,
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.success,
  },
});
