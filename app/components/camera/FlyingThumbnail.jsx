import Animated from "react-native-reanimated";
import { useMotion } from "../common/animations";
import { MediaThumbnail } from "../common/MediaThumbnail";
import { fullFlight, shortFlight, styles } from "./FlyingThumbnail.styles";

/** Flies the stored `item` from over the preview into the gallery button, on which it is centred. */
export function FlyingThumbnail({ item, isBurst }) {
  const flight = useMotion(isBurst ? shortFlight : fullFlight, null);

  return (
    <Animated.View style={[styles.photo, flight]}>
      <MediaThumbnail item={item} />
    </Animated.View>
  );
}
