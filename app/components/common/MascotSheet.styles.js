import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  message: { alignItems: "center", gap: spacing.sm },
});
