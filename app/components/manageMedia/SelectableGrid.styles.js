import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { TILE_MARGIN } from "./SelectableTile.styles";

export const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - TILE_MARGIN, paddingBottom: spacing.md },
  header: { paddingHorizontal: TILE_MARGIN, paddingBottom: spacing.sm },
});
