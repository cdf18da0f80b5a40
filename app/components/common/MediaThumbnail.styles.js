import { StyleSheet } from "react-native";
import { colors } from "../../theme";

export const styles = StyleSheet.create({
  thumbnail: { position: "absolute", inset: 0, backgroundColor: colors.surfaceRaised },
  placeholder: { alignItems: "center", justifyContent: "center" },
});
