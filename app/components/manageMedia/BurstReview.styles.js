import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  failure: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
