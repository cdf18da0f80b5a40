import { StyleSheet } from "react-native";
import { colors, radii, shadows } from "../../theme";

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
  number: { fontSize: 132 },
});
