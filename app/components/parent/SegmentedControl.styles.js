import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: spacing.xs,
    borderRadius: radii.sm + spacing.xs,
    backgroundColor: colors.background,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.parentControl,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: colors.accent },
});
