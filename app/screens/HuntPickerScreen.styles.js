import { StyleSheet } from "react-native";
import { sizes, spacing } from "../theme";

export const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
