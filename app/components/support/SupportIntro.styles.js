import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  intro: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingTop: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
});
