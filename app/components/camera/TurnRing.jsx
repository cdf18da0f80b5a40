import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSettingsStore, useTurnStore } from "../../context/AppContext";
import { colors, sizes } from "../../theme";
import { formatDuration } from "../../utils/format";
import { Picture } from "../common/Picture";
import { ProgressRing } from "./ProgressRing";
import { styles } from "./TurnRing.styles";
import { UprightIcon } from "./UprightIcon";

const WARNING_THRESHOLD_SEC = 15;

/** Drains as the turn passes. Renders nothing while the turn timer is off. */
export function TurnRing() {
  const { t } = useTranslation();
  const turnMinutes = useSettingsStore((state) => state.settings.turnMinutes);
  const remainingSec = useTurnStore((turn) => turn.remainingSec);
  if (turnMinutes === 0) return null;

  return (
    <View
      accessible
      role="timer"
      aria-label={t("camera.turn.remaining", { time: formatDuration(remainingSec) })}
      style={styles.ring}
    >
      <ProgressRing
        size={sizes.compactControl}
        strokeWidth={5}
        color={remainingSec <= WARNING_THRESHOLD_SEC ? colors.danger : colors.success}
        progress={remainingSec / (turnMinutes * 60)}
        durationMs={0}
      />
      <UprightIcon>
        <Picture name="hourglass-not-done" size={26} />
      </UprightIcon>
    </View>
  );
}
