import { StyleSheet } from "react-native";
import { colors, sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  control: {
    maxWidth: sizes.maxContentWidth,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
