import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../../theme";

export const styles = StyleSheet.create({
  gear: {
    width: sizes.parentControl,
    height: sizes.parentControl,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.overlayBorder,
    borderRadius: sizes.parentControl / 3,
    backgroundColor: colors.overlay,
  },
  dot: {
    position: "absolute",
    top: -3,
    right: -3,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
