import { View } from "react-native";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { styles } from "./Screen.styles";

function Layer({ isCovered, style, children }) {
  return (
    <View
      // If this view were flattened, each overlay would re-parent its native children.
      collapsable={false}
      aria-hidden={isCovered}
      style={[style, isCovered ? styles.covered : styles.uncovered]}
    >
      {children}
    </View>
  );
}

/**
 * Lays `children` out in the safe area, between a full-screen `background` and `overlay`. While
 * there is an `overlay`, such as a Sheet, nothing else takes touches or screen-reader focus.
 * A scrolling screen sets `hasBottomInset` to false and pads its own content.
 */
export function Screen({ background, overlay, hasBottomInset = true, style, children }) {
  const { insets } = useScreenLayout();
  const isCovered = Boolean(overlay);
  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
    paddingLeft: insets.left,
  };

  return (
    <View style={[styles.screen, style]}>
      <Layer isCovered={isCovered} style={styles.background}>
        {background}
      </Layer>
      <Layer isCovered={isCovered} style={[styles.content, padding]}>
        {children}
      </Layer>
      {overlay}
    </View>
  );
}
