import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  tabs: {
    flex: 1,
    maxWidth: 320,
    flexDirection: "row",
    padding: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md + 3,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    height: 56,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    borderRadius: radii.md,
  },
  narrowTab: { height: 48, gap: spacing.xs },
  selectedTab: { backgroundColor: colors.accent },
});
