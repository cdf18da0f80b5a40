import { StyleSheet } from "react-native";
import { colors, radii, spacing, withOpacity } from "../../theme";

export const styles = StyleSheet.create({
  list: { gap: spacing.md },
  step: { flexDirection: "row", gap: spacing.md },
  number: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: withOpacity(colors.accent, 0.16),
  },
  text: { flex: 1, alignSelf: "center" },
});
