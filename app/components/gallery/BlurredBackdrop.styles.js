import { StyleSheet } from "react-native";
import { colors } from "../../theme";

export const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.background },
  blur: { opacity: 0.3 },
});
