import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { Icon } from "../common/Icon";
import { MediaThumbnail } from "../common/MediaThumbnail";
import { Picture } from "../common/Picture";
import { styles } from "./ThumbnailGrid.styles";

const MAX_COLUMN_COUNT = 4;

function Thumbnail({ item }) {
  return (
    <View style={styles.cell}>
      <View testID="sheet-thumbnail" style={styles.thumbnail}>
        <MediaThumbnail item={item} />
        {item.kind === "video" && (
          <View style={styles.badge}>
            <Icon name="play" size={12} />
          </View>
        )}
        {item.starred && (
          <View style={styles.badge}>
            <Picture name="star" size={16} />
          </View>
        )}
      </View>
    </View>
  );
}

/** The items that a sheet is about. A long list scrolls, so that a parent can check every one. */
export function ThumbnailGrid({ items }) {
  const { isShort } = useScreenLayout();
  if (items.length === 0) return null;

  const columnCount = Math.min(items.length, MAX_COLUMN_COUNT);
  // Part of a row shows that the grid scrolls.
  const visibleRowCount = Math.min(Math.ceil(items.length / columnCount), isShort ? 1.4 : 2.4);
  const size = {
    width: `${(100 * columnCount) / MAX_COLUMN_COUNT}%`,
    aspectRatio: columnCount / visibleRowCount,
  };

  return (
    <View style={[styles.grid, size]}>
      <FlashList
        nestedScrollEnabled
        data={items}
        numColumns={columnCount}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <Thumbnail item={item} />}
      />
    </View>
  );
}
