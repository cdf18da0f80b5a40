import { StyleSheet } from "react-native";
import { colors, sizes } from "../../theme";

export const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0 },
  starting: {
    paddingBottom: sizes.shutter + sizes.childControl,
    backgroundColor: colors.background,
  },
});
