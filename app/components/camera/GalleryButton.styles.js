import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../../theme";

export const styles = StyleSheet.create({
  frame: {
    width: sizes.largeControl,
    height: sizes.largeControl,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.overlayBorder,
    borderRadius: sizes.largeControl / 3,
    backgroundColor: colors.overlay,
  },
  photoFrame: {
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radii.md,
    transform: [{ rotate: "-5deg" }],
  },
});
