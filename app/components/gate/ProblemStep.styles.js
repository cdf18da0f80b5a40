import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  equation: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.lg,
  },
  largeNumber: { fontSize: 44 },
  answer: {
    minWidth: 104,
    minHeight: sizes.mainAction,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
});
