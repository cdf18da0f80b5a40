import { useTranslation } from "react-i18next";
import Animated from "react-native-reanimated";
import { useSettingsStore } from "../../context/AppContext";
import { colors } from "../../theme";
import { TIMER_SEC_OPTIONS } from "../../utils/settings";
import { popIn, useMotion } from "../common/animations";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { styles } from "./TimerButton.styles";
import { UprightIcon } from "./UprightIcon";

export function TimerButton() {
  const { t } = useTranslation();
  const timerSec = useSettingsStore((state) => state.settings.timerSec);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const entrance = useMotion(popIn);
  const isOn = timerSec > 0;

  function selectNextDelay() {
    const nextIndex = (TIMER_SEC_OPTIONS.indexOf(timerSec) + 1) % TIMER_SEC_OPTIONS.length;
    updateSettings({ timerSec: TIMER_SEC_OPTIONS[nextIndex] });
  }

  return (
    <IconButton
      label={t("camera.timer", { count: timerSec })}
      tone={isOn ? "active" : "overlay"}
      onPress={selectNextDelay}
    >
      <UprightIcon>
        <Icon name="timer-outline" size={30} color={isOn ? colors.accent : colors.text} />
      </UprightIcon>
      {isOn && (
        <Animated.View key={timerSec} style={[styles.badge, entrance]}>
          <UprightIcon>
            <Text variant="label" allowFontScaling={false} color={colors.onAccent}>
              {timerSec}
            </Text>
          </UprightIcon>
        </Animated.View>
      )}
    </IconButton>
  );
}
