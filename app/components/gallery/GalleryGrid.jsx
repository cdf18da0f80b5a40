import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStores } from "../../context/AppContext";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { selectItem } from "../../stores/mediaSelectors";
import { formatDay } from "../../utils/formatDay";
import { createGalleryRows } from "../../utils/galleryRows";
import { Text } from "../common/Text";
import { styles } from "./GalleryGrid.styles";
import { GalleryTile } from "./GalleryTile";

// A new item appears at the top, and must not be scrolled out of view to keep the old position.
const MAINTAIN_POSITION = { disabled: true };

export function GalleryGrid({ itemIds, onOpenItem }) {
  const { t } = useTranslation();
  const { media } = useStores();
  const { isLandscape, insets } = useScreenLayout();
  const columnCount = isLandscape ? 5 : 3;
  // Read without subscribing: the rows depend only on createdAt, which never changes.
  const items = itemIds.map((itemId) => selectItem(media.getState(), itemId));

  function renderRow({ item: row }) {
    if (row.day) {
      return (
        <Text role="heading" variant="heading" style={styles.heading}>
          {formatDay(row.day, t)}
        </Text>
      );
    }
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
    <FlashList
      data={createGalleryRows(items, columnCount)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.day ? "heading" : "tiles")}
      renderItem={renderRow}
      maintainVisibleContentPosition={MAINTAIN_POSITION}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}
