import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import Animated from "react-native-reanimated";
import { colors, durations } from "../../theme";
import { fadeIn } from "./animations";
import { styles } from "./LoadingIndicator.styles";
import { Mascot } from "./Mascot";
import { Text } from "./Text";

// The delay keeps the indicator from flashing during a short wait.
const delayedFadeIn = { ...fadeIn, animationDelay: durations.slow, animationFillMode: "backwards" };

/** Fills its parent with the mascot and a spinner, and with `text` if given. */
export function LoadingIndicator({ text }) {
  const { t } = useTranslation();

  return (
    <Animated.View
      accessible
      aria-busy
      aria-label={text ?? t("common.loading")}
      style={[styles.container, delayedFadeIn]}
    >
      <Mascot size={160} />
      {text && (
        <Text variant="heading" align="center">
          {text}
        </Text>
      )}
      <ActivityIndicator color={colors.accent} />
    </Animated.View>
  );
}
