import { useRef } from "react";
import { View } from "react-native";
import { FlatList } from "react-native-gesture-handler";
import { SIDE_TRAY_WIDTH, useEditorLayout } from "../../hooks/editor/useEditorLayout";
import { splitIntoBatches } from "../../utils/batches";
import { styles } from "./TrayList.styles";

// Enough columns of stickers to fill a tablet's width in the first frame.
const INITIAL_GROUP_COUNT = 12;

/**
 * A scrolling grid of `items`, each `itemWidth` wide: `rowCount` rows that scroll sideways, or full
 * rows that scroll down in a side panel. A sideways list opens with `initialIndex` in its centre.
 */
export function TrayList({ items, itemWidth, rowCount = 1, initialIndex = 0, role, renderItem }) {
  const { hasSidePanel } = useEditorLayout();
  const listRef = useRef(null);
  const groupSize = hasSidePanel ? Math.floor(SIDE_TRAY_WIDTH / itemWidth) : rowCount;

  function scrollToInitialItem({ nativeEvent }) {
    const itemCenter = (Math.floor(initialIndex / rowCount) + 0.5) * itemWidth;
    const offset = itemCenter - nativeEvent.layout.width / 2;
    if (!hasSidePanel && offset > 0) listRef.current.scrollToOffset({ offset, animated: false });
  }

  return (
    <FlatList
      // A list cannot change direction while it is mounted.
      key={hasSidePanel ? "vertical" : "horizontal"}
      ref={listRef}
      role={role}
      horizontal={!hasSidePanel}
      data={splitIntoBatches(items, groupSize)}
      renderItem={({ item: group }) => (
        <View style={hasSidePanel ? styles.row : styles.column}>{group.map(renderItem)}</View>
      )}
      initialNumToRender={INITIAL_GROUP_COUNT}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      onLayout={scrollToInitialItem}
    />
  );
}
