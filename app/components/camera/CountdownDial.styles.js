import { StyleSheet } from "react-native";
import { colors, radii, shadows, spacing, withOpacity } from "../../theme";

export const DIAL_SIZE = 220;

export const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
    boxShadow: shadows.accentGlow,
  },
  number: {
    // The padding keeps the glow inside the text's bounds, which clip it.
    paddingHorizontal: spacing.xl,
    fontSize: 132,
    textShadowColor: withOpacity(colors.accent, 0.7),
    textShadowRadius: spacing.xl,
  },
});
