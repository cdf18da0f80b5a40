import { useRef } from "react";
import { View } from "react-native";
import { useMediaItem } from "../../hooks/useMediaItem";
import { MediaTile } from "../common/MediaTile";
import { styles } from "./GalleryTile.styles";

/** Calls `onOpen(itemId, tileFrame)` with the frame that the Viewer expands from. */
export function GalleryTile({ itemId, columnCount, onOpen }) {
  const item = useMediaItem(itemId);
  const cellRef = useRef(null);

  function handlePress() {
    cellRef.current.measure((_x, _y, width, height, left, top) =>
      onOpen(itemId, { left, top, width, height }),
    );
  }

  return (
    <View
      ref={cellRef}
      collapsable={false}
      style={[styles.cell, { width: `${100 / columnCount}%` }]}
    >
      {item && <MediaTile item={item} style={styles.tile} onPress={handlePress} />}
    </View>
  );
}
