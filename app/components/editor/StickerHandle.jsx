import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { colors } from "../../theme";
import { getHandleCenter, HANDLE_HIT_RADIUS } from "../../utils/stickerGeometry";
import { Icon } from "../common/Icon";
import { createActivationProps } from "../common/Touchable";
import { styles } from "./StickerHandle.styles";

const ICON_NAMES = { remove: "close", resize: "resize" };

/**
 * The "remove" or "resize" handle. The canvas gesture takes its touches, because a drag or a pinch
 * may start on it; `onActivate` is for screen readers.
 */
export function StickerHandle({ name, selectedSticker, photoRect, onActivate }) {
  const { t } = useTranslation();

  const positionStyle = useAnimatedStyle(() => {
    const sticker = selectedSticker.get();
    if (!sticker) return { display: "none" };

    const center = getHandleCenter(sticker, name, photoRect);
    return {
      display: "flex",
      transform: [
        { translateX: center.x - HANDLE_HIT_RADIUS },
        { translateY: center.y - HANDLE_HIT_RADIUS },
        // The quarter turn points the resize glyph along the sticker's diagonal.
        { rotate: `${sticker.rotation + Math.PI / 2}rad` },
      ],
    };
  });

  return (
    <Animated.View
      accessible
      role="button"
      aria-label={t(`editor.handles.${name}`)}
      {...createActivationProps(onActivate)}
      style={[styles.hitArea, positionStyle]}
    >
      <View style={[styles.handle, styles[name]]}>
        <Icon name={ICON_NAMES[name]} color={colors.onAccent} />
      </View>
    </Animated.View>
  );
}
