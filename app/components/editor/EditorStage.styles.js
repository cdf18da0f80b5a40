import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  notice: { maxWidth: "90%", marginTop: spacing.xl },
});
