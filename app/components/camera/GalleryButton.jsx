import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMediaStore } from "../../context/AppContext";
import { selectNewestItem } from "../../stores/mediaSelectors";
import { Icon } from "../common/Icon";
import { MediaThumbnail } from "../common/MediaThumbnail";
import { Touchable } from "../common/Touchable";
import { styles } from "./GalleryButton.styles";
import { UprightIcon } from "./UprightIcon";

/** Shows the newest item, or a gallery icon while there is none. */
export function GalleryButton({ onPress }) {
  const { t } = useTranslation();
  const newestItem = useMediaStore(selectNewestItem);

  return (
    <Touchable label={t("camera.gallery")} onPress={onPress}>
      <UprightIcon>
        <View style={[styles.frame, newestItem && styles.photoFrame]}>
          {newestItem ? (
            <MediaThumbnail item={newestItem} recyclingKey={null} />
          ) : (
            <Icon name="images" size={34} />
          )}
        </View>
      </UprightIcon>
    </Touchable>
  );
}
