import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useServices } from "../../context/AppContext";
import { useMediaItem } from "../../hooks/useMediaItem";
import { getDisplaySize } from "../../utils/displaySize";
import { Mascot } from "../common/Mascot";
import { MediaThumbnail } from "../common/MediaThumbnail";
import { Text } from "../common/Text";
import { styles } from "./MediaPage.styles";

// Android throws on drawing a bitmap over 100 MB, and some cameras capture 32 megapixels or more.
const MAX_FULL_SIZE_PIXEL_COUNT = 25_000_000;

/**
 * One item, fitted to the screen, over its thumbnail. A video plays only when given a `player`:
 * the props of the video service's Player, and `hasFailed`.
 */
export function MediaPage({ itemId, isZoomable = false, player }) {
  const { t } = useTranslation();
  const { files, videos } = useServices();
  const item = useMediaItem(itemId);
  const size = getDisplaySize(item, useWindowDimensions());
  const [hasPhotoFailed, setHasPhotoFailed] = useState(false);
  const uri = files.getUri(item.filePath);
  const pixelCount = item.widthPx * item.heightPx;
  const isFullSize = isZoomable && pixelCount > 0 && pixelCount <= MAX_FULL_SIZE_PIXEL_COUNT;

  if (hasPhotoFailed || player?.hasFailed) {
    return (
      <View style={[styles.unreadable, size]}>
        <Mascot pose="error" size={160} />
        <Text variant="heading">{t("gallery.unreadable")}</Text>
      </View>
    );
  }

  return (
    <View testID="media-page" style={size}>
      <MediaThumbnail item={item} />
      {item.kind === "photo" && (
        <Image
          testID="full-size-photo"
          accessibilityLabel=""
          source={{ uri }}
          // Only thumbnails are cached: a decoded photo takes about 50 MB.
          cachePolicy="none"
          allowDownscaling={!isFullSize}
          contentFit="contain"
          style={styles.media}
          onError={() => setHasPhotoFailed(true)}
        />
      )}
      {item.kind === "video" && player && (
        <videos.Player uri={uri} style={styles.media} {...player} />
      )}
    </View>
  );
}
