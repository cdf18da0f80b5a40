import { StyleSheet } from "react-native";
import { CARD_ASPECT_RATIO } from "../../hooks/editor/useEditorLayout";
import { colors, radii, shadows, spacing } from "../../theme";

const RING_WIDTH = 3;
const RING_GAP = 2;

export const styles = StyleSheet.create({
  ring: {
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderColor: "transparent",
    borderRadius: radii.md,
  },
  selectedRing: { borderColor: colors.accent, boxShadow: shadows.accentGlowSoft },
  thumbnail: {
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: radii.md - RING_WIDTH - RING_GAP,
    backgroundColor: colors.surfaceRaised,
  },
  checkmark: {
    position: "absolute",
    top: 0,
    right: 0,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  name: { marginTop: spacing.xs },
});
