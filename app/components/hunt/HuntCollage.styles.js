import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: "center", justifyContent: "center", margin: spacing.lg },
  collage: { position: "absolute", inset: 0, transform: [{ rotate: "-2deg" }] },
  footer: {
    width: "100%",
    maxWidth: sizes.maxDialogWidth,
    alignSelf: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
});
