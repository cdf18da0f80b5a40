import { PixelRatio, Platform, StyleSheet } from "react-native";
import { colors, radii, shadows, withOpacity } from "../../theme";

export const DIAL_SIZE = 220;
const GLOW_RADIUS = 24;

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
    paddingHorizontal: GLOW_RADIUS,
    fontSize: 132,
    textShadowColor: withOpacity(colors.accent, 0.7),
    // iOS draws no shadow without an offset, and Android takes the radius in pixels.
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius:
      Platform.OS === "android" ? PixelRatio.getPixelSizeForLayoutSize(GLOW_RADIUS) : GLOW_RADIUS,
  },
});
