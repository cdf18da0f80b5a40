import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMediaItem } from "../../hooks/useMediaItem";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { Icon } from "../common/Icon";
import { MediaThumbnail } from "../common/MediaThumbnail";
import { Touchable } from "../common/Touchable";
import { styles } from "./AdjacentItemButton.styles";

const ICONS_BY_DIRECTION = { previous: "arrow-back", next: "arrow-forward" };

/** Shows a child who does not know the swipe that there is a "previous" or "next" item. */
export function AdjacentItemButton({ direction, itemId, onPress }) {
  const { t } = useTranslation();
  const { isNarrow } = useScreenLayout();
  const item = useMediaItem(itemId);
  if (isNarrow) return null;
  // The space is kept, so that the other actions do not move at either end.
  if (!item) return <View style={styles.slot} />;

  return (
    <Touchable
      label={t(`gallery.${direction}`)}
      style={[styles.slot, styles.button]}
      onPress={onPress}
    >
      <MediaThumbnail item={item} />
      <View style={styles.arrow}>
        <Icon name={ICONS_BY_DIRECTION[direction]} size={28} />
      </View>
    </Touchable>
  );
}
