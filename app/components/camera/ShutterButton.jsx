import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_VIDEO_DURATION_SEC } from "../../hooks/camera/useVideoRecording";
import { colors, shadows, sizes } from "../../theme";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";
import { ProgressRing } from "./ProgressRing";
import { styles } from "./ShutterButton.styles";
import { UprightIcon } from "./UprightIcon";

const ACCENT_FACE = {
  gradient: [colors.accentLight, colors.accent],
  boxShadow: shadows.accentGlowStrong,
};
const DANGER_FACE = {
  gradient: [colors.dangerLight, colors.danger],
  boxShadow: shadows.dangerGlowStrong,
};

const STATES = {
  photo: { labelKey: "camera.takePhoto", icon: "camera", ...ACCENT_FACE },
  video: { labelKey: "camera.startRecording", icon: "videocam", ...DANGER_FACE },
  countdown: { labelKey: "camera.cancelCountdown", icon: "close", ...ACCENT_FACE },
  recording: { labelKey: "camera.stopRecording", ...DANGER_FACE },
};

/** `state` is "photo" or "video" while idle, and otherwise "countdown" or "recording". */
export function ShutterButton({ state, disabled, onPress }) {
  const { t } = useTranslation();
  const { labelKey, icon, gradient, boxShadow } = STATES[state];

  return (
    <Touchable
      testID="shutter"
      label={t(labelKey)}
      disabled={disabled}
      // In any other state, a repeated tap would undo the first one.
      isRepeatable={state === "photo"}
      style={[styles.shutter, { boxShadow }, state !== "recording" && styles.outline]}
      onPress={onPress}
    >
      {state === "recording" ? (
        <>
          <ProgressRing
            size={sizes.shutter}
            strokeWidth={8}
            color={colors.danger}
            initialProgress={0}
            progress={1}
            durationMs={MAX_VIDEO_DURATION_SEC * 1000}
          />
          <View style={styles.stopSquare} />
        </>
      ) : (
        <LinearGradient colors={gradient} locations={[0, 0.75]} style={styles.face}>
          <UprightIcon>
            <Icon name={icon} size={44} color={colors.onAccent} />
          </UprightIcon>
        </LinearGradient>
      )}
    </Touchable>
  );
}
