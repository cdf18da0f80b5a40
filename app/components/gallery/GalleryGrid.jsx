import { View } from "react-native";
import { useStores } from "../../context/AppContext";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { selectItem } from "../../stores/mediaSelectors";
import { createGalleryRows } from "../../utils/galleryRows";
import { MediaList } from "../common/MediaList";
import { DayHeading } from "./DayHeading";
import { styles } from "./GalleryGrid.styles";
import { GalleryTile } from "./GalleryTile";

export function GalleryGrid({ itemIds, onOpenItem }) {
  const { media } = useStores();
  const { isLandscape, insets } = useScreenLayout();
  const columnCount = isLandscape ? 5 : 3;
  // Read without subscribing: the rows depend only on createdAt, which never changes.
  const items = itemIds.map((itemId) => selectItem(media.getState(), itemId));

  function renderRow({ item: row }) {
    if (row.day) return <DayHeading dateTime={row.day} variant="heading" style={styles.heading} />;

    return (
      <View style={styles.row}>
        {/* Keyed by column, so that a recycled row reuses its tiles. */}
        {row.itemIds.map((itemId, column) => (
          <GalleryTile key={column} itemId={itemId} columnCount={columnCount} onOpen={onOpenItem} />
        ))}
      </View>
    );
  }

  return (
    <MediaList
      data={createGalleryRows(items, columnCount)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.day ? "heading" : "tiles")}
      renderItem={renderRow}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}
