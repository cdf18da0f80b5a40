import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: spacing.sm },
  actions: { gap: spacing.sm },
});
