import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

const TILE_SIZE = 84;

export const styles = StyleSheet.create({
  filmstrip: { height: TILE_SIZE, marginVertical: spacing.md },
  content: { paddingHorizontal: spacing.md },
  tile: { width: TILE_SIZE, height: TILE_SIZE, marginHorizontal: spacing.xs },
});
