import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export const styles = StyleSheet.create({
  slides: { position: "absolute", inset: 0 },
  closeButton: { marginLeft: spacing.lg },
});
