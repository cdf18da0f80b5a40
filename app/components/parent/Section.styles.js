import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
  card: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, backgroundColor: colors.border },
  content: { gap: spacing.md, padding: spacing.lg },
  footer: { paddingHorizontal: spacing.xs },
});
