import { StyleSheet } from "react-native";

export const TILE_MARGIN = 3;

export const styles = StyleSheet.create({
  cell: { padding: TILE_MARGIN },
  tile: { aspectRatio: 1 },
});
