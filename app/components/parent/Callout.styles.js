import { StyleSheet } from "react-native";
import { radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  callout: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  // The summary takes the spare width. An action that wraps to its own line fills that line.
  summary: {
    flexGrow: 100,
    flexBasis: 200,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  action: { flexGrow: 1, flexShrink: 1 },
  text: { flex: 1 },
});
