import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useServices, useSettingsStore } from "../../context/AppContext";
import { colors } from "../../theme";
import { Icon } from "../common/Icon";
import { createActivationProps } from "../common/Touchable";
import { styles } from "./ParentGear.styles";
import { ProgressRing } from "./ProgressRing";

const HOLD_DURATION_MS = 1000;
const MAX_HOLD_DISTANCE = 32;
// Wider than a fingertip, which covers the gear itself.
const RING_SIZE = 68;

/** Calls `onOpen` after a long press, which fills a ring, or on a screen reader's activation. */
export function ParentGear({ onOpen, onShortPress }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const hasNotice = useSettingsStore((state) => state.settings.unseenCleanupCount > 0);
  const [isHeld, setIsHeld] = useState(false);

  function handleOpen() {
    haptics.playLight();
    onOpen();
  }

  const holdGesture = Gesture.LongPress()
    .withTestId("parent-gear")
    .runOnJS(true)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_HOLD_DISTANCE)
    .onBegin(() => setIsHeld(true))
    .onStart(() => handleOpen())
    .onFinalize((_event, isCompleted) => {
      setIsHeld(false);
      if (!isCompleted) onShortPress();
    });

  return (
    <GestureDetector gesture={holdGesture}>
      <View
        accessible
        testID="parent-gear"
        role="button"
        aria-label={t("camera.gear.label")}
        accessibilityHint={hasNotice ? t("camera.gear.notice") : undefined}
        style={styles.gear}
        {...createActivationProps(handleOpen)}
      >
        <Icon name="settings" size={20} color={isHeld ? colors.accent : colors.textMuted} />
        {hasNotice && <View testID="gear-notice-dot" style={styles.dot} />}
        {isHeld && (
          <ProgressRing
            size={RING_SIZE}
            strokeWidth={5}
            color={colors.accent}
            initialProgress={0}
            progress={1}
            durationMs={HOLD_DURATION_MS}
          />
        )}
      </View>
    </GestureDetector>
  );
}
