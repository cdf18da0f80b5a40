import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { styles } from "./SelectableGrid.styles";
import { SelectableTile } from "./SelectableTile";

const MIN_COLUMN_COUNT = 3;
const TABLET_TILE_WIDTH = 160;
// FlashList would otherwise scroll past the items that Undo puts back at the top.
const NO_SCROLL_ANCHORING = { disabled: true };

/**
 * A multi-select grid of `ids` under a scrolling `header`. `getBadge(item)` returns null, or the
 * props of a TileBadge and its `description` for a screen reader.
 */
export function SelectableGrid({ ids, header, selection, getBadge, onPreview }) {
  const { width } = useScreenLayout();

  return (
    <FlashList
      data={ids}
      keyExtractor={(id) => id}
      numColumns={Math.max(MIN_COLUMN_COUNT, Math.floor(width / TABLET_TILE_WIDTH))}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderItem={({ item: id }) => (
        <SelectableTile id={id} selection={selection} getBadge={getBadge} onPreview={onPreview} />
      )}
    />
  );
}
