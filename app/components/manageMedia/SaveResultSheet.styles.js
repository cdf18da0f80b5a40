import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export const ROW_HEIGHT = sizes.parentControl + 2 * spacing.sm;

export const styles = StyleSheet.create({
  list: { overflow: "hidden", borderRadius: radii.md, backgroundColor: colors.background },
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  thumbnail: {
    width: sizes.parentControl,
    height: sizes.parentControl,
    overflow: "hidden",
    borderRadius: radii.sm,
  },
  text: { flex: 1 },
});
