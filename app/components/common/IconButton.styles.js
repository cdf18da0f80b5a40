import { StyleSheet } from "react-native";
import { colors, shadows } from "../../theme";

export const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderWidth: 1 },
  surface: { backgroundColor: colors.surfaceRaised, borderColor: colors.border },
  overlay: { backgroundColor: colors.overlay, borderColor: colors.overlayBorder },
  active: {
    backgroundColor: colors.overlay,
    borderColor: colors.accent,
    borderWidth: 2,
    boxShadow: shadows.accentGlowSoft,
  },
  success: { backgroundColor: colors.success, borderColor: colors.success },
});
