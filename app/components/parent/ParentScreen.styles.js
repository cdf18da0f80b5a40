import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  body: { flex: 1 },
  settingsError: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  column: { width: "100%", maxWidth: sizes.maxContentWidth, alignSelf: "center" },
  content: { gap: spacing.lg, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
});
