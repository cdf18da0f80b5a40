import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
  day: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.overlay,
  },
  footer: {
    marginTop: "auto",
    width: "100%",
    maxWidth: sizes.maxDialogWidth,
    alignSelf: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
    pointerEvents: "box-none",
  },
  progress: {
    marginHorizontal: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  actions: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  mainAction: { width: 142, flexShrink: 1, gap: spacing.xs, paddingHorizontal: 0 },
});
