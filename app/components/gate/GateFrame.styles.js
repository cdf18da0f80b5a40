import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  headerAction: { flex: 1, alignItems: "flex-end" },
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: sizes.maxDialogWidth,
    alignSelf: "center",
    justifyContent: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
  shortContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  summary: { alignItems: "center", gap: spacing.sm },
});
