import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  column: {
    width: "100%",
    maxWidth: sizes.maxDialogWidth,
    alignSelf: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  raisedAction: { paddingBottom: spacing.xl },
});
