import { useWindowDimensions } from "react-native";
import Animated, { interpolate, useAnimatedStyle, useReducedMotion } from "react-native-reanimated";
import { radii } from "../../theme";
import { getDisplaySize } from "../../utils/displaySize";
import { MediaThumbnail } from "../common/MediaThumbnail";
import { BlurredBackdrop } from "./BlurredBackdrop";
import { styles } from "./ViewerStage.styles";

function ExpandingTile({ item, tileFrame, progress }) {
  const screenSize = useWindowDimensions();
  const { width, height } = getDisplaySize(item, screenSize);
  const left = (screenSize.width - width) / 2;
  const top = (screenSize.height - height) / 2;

  const frameStyle = useAnimatedStyle(() => {
    const interpolateValue = (from, to) => interpolate(progress.get(), [0, 1], [from, to]);
    return {
      left: interpolateValue(tileFrame.left, left),
      top: interpolateValue(tileFrame.top, top),
      width: interpolateValue(tileFrame.width, width),
      height: interpolateValue(tileFrame.height, height),
      borderRadius: interpolateValue(radii.md, 0),
      opacity: progress.get() < 1 ? 1 : 0,
    };
  });

  return (
    <Animated.View style={[styles.tile, frameStyle]}>
      <MediaThumbnail item={item} />
    </Animated.View>
  );
}

/** Reveals the Viewer's pages: out of the `tileFrame` of `item`, or else with a fade. */
export function ViewerStage({ item, tileFrame, transition: { progress, fadeStyle }, children }) {
  const isExpanding = !useReducedMotion() && tileFrame !== undefined;
  // The pages replace the expanding tile when it has reached their size.
  const pagesStyle = useAnimatedStyle(() => ({
    opacity: isExpanding ? Math.floor(progress.get()) : progress.get(),
  }));

  return (
    <>
      <Animated.View style={[styles.layer, fadeStyle]}>
        <BlurredBackdrop item={item} />
      </Animated.View>
      <Animated.View testID="viewer-pages" style={[styles.layer, pagesStyle]}>
        {children}
      </Animated.View>
      {isExpanding && <ExpandingTile item={item} tileFrame={tileFrame} progress={progress} />}
    </>
  );
}
