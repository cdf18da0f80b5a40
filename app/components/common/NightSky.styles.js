import { StyleSheet } from "react-native";
import { colors, radii, withOpacity } from "../../theme";

export const styles = StyleSheet.create({
  sky: { position: "absolute", inset: 0, pointerEvents: "none" },
  firefly: {
    position: "absolute",
    borderRadius: radii.full,
    backgroundColor: colors.accentLight,
    boxShadow: `0 0 10px 3px ${withOpacity(colors.accent, 0.55)}`,
  },
});
