import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  top: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, pointerEvents: "box-none" },
  turnRing: { position: "absolute", top: spacing.xl, right: spacing.lg },
  hidden: { display: "none" },
  bottom: {
    width: "100%",
    maxWidth: sizes.maxDialogWidth,
    alignSelf: "center",
    gap: spacing.lg + spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
    pointerEvents: "box-none",
  },
});
