import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  card: { padding: spacing.md },
  thumbnails: {
    flexDirection: "row",
    gap: spacing.xs / 2,
    overflow: "hidden",
    borderRadius: radii.sm,
  },
  thumbnail: { flex: 1, aspectRatio: 3 / 4 },
  remainder: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.scrim,
  },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  // The text takes the spare width. A button that wraps to its own line fills that line.
  text: { flexGrow: 100, flexShrink: 1, paddingLeft: spacing.xs },
  action: { flexGrow: 1 },
});
