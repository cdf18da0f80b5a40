import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../../theme";

export const styles = StyleSheet.create({
  shutter: {
    width: sizes.shutter,
    height: sizes.shutter,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  outline: { borderWidth: 6, borderColor: colors.text },
  face: { width: 96, height: 96, alignItems: "center", justifyContent: "center", borderRadius: 48 },
  stopSquare: { width: 48, height: 48, borderRadius: radii.sm, backgroundColor: colors.danger },
});
