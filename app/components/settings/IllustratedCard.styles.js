import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  illustration: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingTop: spacing.md,
  },
  picture: { transform: [{ rotate: "10deg" }] },
  content: { gap: spacing.lg },
  text: { gap: spacing.xs },
});
