import { Image } from "expo-image";
import { useServices } from "../../context/AppContext";
import { styles } from "./BurstPhoto.styles";

/** Fits `photo` in the free height. A new photo replaces it in place, which shows what differs. */
export function BurstPhoto({ photo }) {
  const { files } = useServices();

  return (
    <Image
      accessibilityLabel=""
      source={{ uri: files.getUri(photo.filePath) }}
      cachePolicy="none"
      contentFit="contain"
      style={styles.photo}
    />
  );
}
