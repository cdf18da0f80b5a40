import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    borderWidth: 1,
    borderColor: colors.trackOff,
    borderRadius: radii.sm + spacing.xs,
    backgroundColor: colors.surface,
  },
  invalidFrame: { borderColor: colors.danger },
});
