import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  leftSticker: { position: "absolute", left: "-12%", bottom: 0, transform: [{ rotate: "-12deg" }] },
  rightSticker: {
    position: "absolute",
    right: "-12%",
    bottom: 0,
    transform: [{ rotate: "10deg" }],
  },
  // Keeps the button above the position of the shutter.
  shutterArea: {
    width: "100%",
    maxWidth: sizes.maxDialogWidth,
    height: sizes.shutter,
    alignSelf: "center",
    justifyContent: "center",
    marginBottom: spacing.md,
  },
});
