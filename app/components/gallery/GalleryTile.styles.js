import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  cell: { padding: spacing.xs },
  tile: { aspectRatio: 0.84 },
});
