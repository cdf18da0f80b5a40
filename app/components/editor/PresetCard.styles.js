import { StyleSheet } from "react-native";
import { colors, radii, shadows, spacing } from "../../theme";

const RING_WIDTH = 3;
const RING_GAP = 2;

export const styles = StyleSheet.create({
  ring: {
    aspectRatio: 1,
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderColor: "transparent",
    borderRadius: radii.md,
  },
  selectedRing: { borderColor: colors.accent, boxShadow: shadows.accentGlowSoft },
  thumbnail: {
    flex: 1,
    borderRadius: radii.md - RING_WIDTH - RING_GAP,
    backgroundColor: colors.surfaceRaised,
  },
  name: { marginTop: spacing.xs },
});
