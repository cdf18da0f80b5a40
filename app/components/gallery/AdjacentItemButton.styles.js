import { StyleSheet } from "react-native";
import { colors, radii, withOpacity } from "../../theme";

export const styles = StyleSheet.create({
  slot: { width: 56, height: 56, alignSelf: "center" },
  button: { overflow: "hidden", borderWidth: 2, borderColor: colors.text, borderRadius: radii.md },
  arrow: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: withOpacity(colors.black, 0.4),
  },
});
