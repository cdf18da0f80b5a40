import Animated from "react-native-reanimated";
import { useMotion } from "../common/animations";
import { MediaThumbnail } from "../common/MediaThumbnail";
import { captureAnimation, repeatCaptureAnimation, styles } from "./FlyingThumbnail.styles";

/** Flies the stored `item` from over the preview into the gallery button, on which it is centred. */
export function FlyingThumbnail({ item, isRepeatCapture }) {
  const animation = useMotion(isRepeatCapture ? repeatCaptureAnimation : captureAnimation, null);

  return (
    <Animated.View style={[styles.photo, animation]}>
      <MediaThumbnail item={item} />
    </Animated.View>
  );
}
