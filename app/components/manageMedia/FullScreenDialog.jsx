import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { useBackPress } from "../../hooks/useBackPress";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { colors, sizes } from "../../theme";
import { fadeIn } from "../common/animations";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { styles } from "./FullScreenDialog.styles";

/** A Screen's `overlay` that covers it entirely. The system's back action calls `onClose`. */
export function FullScreenDialog({ title, subtitle, background, onClose, children }) {
  const { t } = useTranslation();
  const { insets } = useScreenLayout();
  useBackPress(onClose);

  return (
    <Animated.View
      aria-modal
      role="dialog"
      onAccessibilityEscape={onClose}
      style={[styles.dialog, fadeIn]}
    >
      {background}
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <IconButton
          icon="close"
          label={t("common.close")}
          size={sizes.parentControl}
          onPress={onClose}
        />
        <View accessible role="heading" style={styles.titles}>
          <Text variant="subheading">{title}</Text>
          <Text variant="caption" color={colors.textMuted} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        </View>
      </View>
      {children}
    </Animated.View>
  );
}
