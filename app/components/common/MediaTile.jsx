import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatDateTime, formatDuration } from "../../utils/format";
import { Icon } from "./Icon";
import { MediaThumbnail } from "./MediaThumbnail";
import { styles } from "./MediaTile.styles";
import { Picture } from "./Picture";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A grid tile for `item`, with its star and video badges. `children` are drawn over them. */
export function MediaTile({ item, style, children, ...touchableProps }) {
  const { t } = useTranslation();
  const label = t(`common.media.${item.kind}`, {
    context: item.starred ? "starred" : undefined,
    date: formatDateTime(item.createdAt),
  });

  return (
    <Touchable
      testID="media-tile"
      label={label}
      pressedScale={0.96}
      style={[styles.tile, style]}
      {...touchableProps}
    >
      <MediaThumbnail item={item} />
      {item.starred && (
        <View testID="star-badge" style={styles.starBadge}>
          <Picture name="star" size={22} />
        </View>
      )}
      {item.kind === "video" && (
        <View testID="video-badge" style={styles.videoBadge}>
          <Icon name="play" size={13} />
          {item.durationSec !== null && (
            <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
              {formatDuration(item.durationSec)}
            </Text>
          )}
          {item.isMuted && <Icon name="volume-mute" size={14} />}
        </View>
      )}
      {children}
    </Touchable>
  );
}
