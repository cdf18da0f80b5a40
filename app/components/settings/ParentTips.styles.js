import { StyleSheet } from "react-native";
import { colors, radii, spacing, withOpacity } from "../../theme";

export const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: withOpacity(colors.violet, 0.45),
    borderRadius: radii.md,
    backgroundColor: withOpacity(colors.violet, 0.1),
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  action: { flexGrow: 1, flexShrink: 1 },
  dismissAction: { backgroundColor: withOpacity(colors.violet, 0.24) },
});
