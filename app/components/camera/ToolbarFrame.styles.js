import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  controls: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  notice: {
    flex: 1,
    maxWidth: sizes.maxDialogWidth,
    marginLeft: "auto",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
  },
});
