import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "../theme";

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;
const MIN_TABLET_EDGE = 600;

/** Returns the window's size class, and `insets` that keep content off the screen's edges. */
export function useScreenLayout() {
  const { width, height } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const isNarrow = width < MIN_REGULAR_WIDTH;

  return {
    width,
    height,
    isNarrow,
    isShort: height < MIN_REGULAR_HEIGHT,
    isTablet: Math.min(width, height) >= MIN_TABLET_EDGE,
    isLandscape: width > height,
    controlSize: isNarrow ? sizes.compactControl : sizes.childControl,
    insets: {
      ...safeArea,
      top: Math.max(safeArea.top, spacing.sm) + spacing.xs,
      bottom: Math.max(safeArea.bottom, spacing.md),
    },
  };
}
