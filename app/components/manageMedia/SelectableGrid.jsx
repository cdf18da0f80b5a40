import { View } from "react-native";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { MediaList } from "../common/MediaList";
import { styles } from "./SelectableGrid.styles";
import { SelectableTile } from "./SelectableTile";

const MIN_COLUMN_COUNT = 3;
const TABLET_TILE_WIDTH = 160;

/**
 * A multi-select grid of `ids` under a scrolling `header`. `getBadge(item)` returns null, or the
 * props of a TileBadge and its `description` for a screen reader.
 */
export function SelectableGrid({ ids, header, selection, getBadge, onPreview }) {
  const { width } = useScreenLayout();

  return (
    <MediaList
      data={ids}
      keyExtractor={(id) => id}
      numColumns={Math.max(MIN_COLUMN_COUNT, Math.floor(width / TABLET_TILE_WIDTH))}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderItem={({ item: id }) => (
        <SelectableTile id={id} selection={selection} getBadge={getBadge} onPreview={onPreview} />
      )}
    />
  );
}
