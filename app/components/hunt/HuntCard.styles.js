import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export const styles = StyleSheet.create({
  grid: { flex: 1, flexDirection: "row", flexWrap: "wrap", margin: spacing.md },
  portraitSlot: { width: "50%", height: "33.3%", padding: spacing.md / 2 },
  landscapeSlot: { width: "33.3%", height: "50%", padding: spacing.md / 2 },
  action: {
    width: "100%",
    maxWidth: sizes.maxDialogWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.xl,
  },
});
