import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../../theme";

export const styles = StyleSheet.create({
  ring: {
    width: sizes.compactControl,
    height: sizes.compactControl,
    marginLeft: "auto",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
});
