import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing, withOpacity } from "../../theme";

export const styles = StyleSheet.create({
  tabs: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    flexDirection: "row",
    alignSelf: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.md,
  },
  selectedTab: { borderColor: colors.accent, backgroundColor: withOpacity(colors.accent, 0.14) },
});
