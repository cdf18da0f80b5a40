import { StyleSheet } from "react-native";
import { colors, radii } from "../../theme";

export const styles = StyleSheet.create({
  touchArea: { position: "absolute", inset: 0 },
  photo: {
    position: "absolute",
    overflow: "hidden",
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  canvas: { flex: 1, pointerEvents: "none" },
});
