import { StyleSheet } from "react-native";
import { colors, radii, withOpacity } from "../../theme";

export const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    top: "30%",
    width: "42%",
    height: "50%",
    borderWidth: 3,
    borderStyle: "dashed",
    borderColor: withOpacity(colors.violet, 0.55),
    borderRadius: radii.md,
  },
  star: { position: "absolute", top: "4%" },
  left: { left: "-12%", transform: [{ rotate: "-12deg" }] },
  right: { right: "-12%", transform: [{ rotate: "12deg" }] },
});
