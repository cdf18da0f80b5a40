import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  error: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
});
