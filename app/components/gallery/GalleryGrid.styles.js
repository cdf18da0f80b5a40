import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  heading: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg + spacing.xs,
  },
  row: { flexDirection: "row", paddingHorizontal: spacing.md },
});
