import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.overlayBorder,
    borderRadius: radii.lg,
    backgroundColor: colors.overlay,
    pointerEvents: "none",
  },
  text: { flexShrink: 1 },
});
