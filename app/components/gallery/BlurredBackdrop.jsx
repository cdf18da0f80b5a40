import { View } from "react-native";
import { durations } from "../../theme";
import { MediaThumbnail } from "../common/MediaThumbnail";
import { styles } from "./BlurredBackdrop.styles";

/** Fills the space around a full-screen `item` with a dim blur of it. */
export function BlurredBackdrop({ item }) {
  return (
    <View style={styles.backdrop}>
      {item.thumbPath && (
        <MediaThumbnail
          item={item}
          blurRadius={40}
          recyclingKey={null}
          transition={durations.slow}
          style={styles.blur}
        />
      )}
    </View>
  );
}
