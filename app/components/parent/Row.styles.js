import { StyleSheet } from "react-native";
import { colors, durations, radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1, paddingVertical: spacing.xs },
  // With large text, the value wraps below the title.
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  track: {
    width: 52,
    height: 32,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.trackOff,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.white,
    transform: [{ translateX: 0 }],
  },
  thumbOn: { transform: [{ translateX: 20 }] },
});

export const switchTransition = {
  transitionProperty: ["backgroundColor", "transform"],
  transitionDuration: durations.normal,
};
