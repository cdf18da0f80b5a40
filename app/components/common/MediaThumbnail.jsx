import { Image } from "expo-image";
import { View } from "react-native";
import { useServices } from "../../context/AppContext";
import { colors } from "../../theme";
import { Icon } from "./Icon";
import { styles } from "./MediaThumbnail.styles";

/** Fills its parent with the thumbnail of `item`, or with a placeholder while it has none. */
export function MediaThumbnail({ item, style, ...imageProps }) {
  const { files } = useServices();

  if (!item.thumbPath) {
    return (
      <View testID="thumbnail-placeholder" style={[styles.thumbnail, styles.placeholder, style]}>
        <Icon
          name={item.kind === "video" ? "videocam" : "image"}
          size={32}
          color={colors.textMuted}
        />
      </View>
    );
  }

  return (
    <Image
      accessibilityLabel=""
      source={{ uri: files.getUri(item.thumbPath) }}
      recyclingKey={item.id}
      // A disk cache would keep a copy of an erased photo.
      cachePolicy="memory"
      style={[styles.thumbnail, style]}
      {...imageProps}
    />
  );
}
