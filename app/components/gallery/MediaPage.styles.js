import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  media: { position: "absolute", inset: 0 },
  unreadable: { alignItems: "center", justifyContent: "center", gap: spacing.md },
});
