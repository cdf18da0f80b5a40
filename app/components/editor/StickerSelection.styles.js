import { StyleSheet } from "react-native";
import { colors, radii } from "../../theme";

export const styles = StyleSheet.create({
  origin: { position: "absolute", right: 0, bottom: 0, pointerEvents: "box-none" },
  outline: {
    position: "absolute",
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.white,
    borderRadius: radii.md,
    pointerEvents: "none",
  },
});
