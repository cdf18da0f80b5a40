import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useGateStore } from "../../context/AppContext";
import { useInterval } from "../../hooks/useInterval";
import { colors } from "../../theme";
import { formatDuration } from "../../utils/format";
import { MAX_FAILED_ATTEMPTS } from "../../utils/gateRules";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { styles } from "./LockoutStep.styles";
import { MessageStep } from "./MessageStep";

const REFRESH_INTERVAL_MS = 250;

export function LockoutStep({ onClose }) {
  const { t } = useTranslation();
  const remainingSec = useGateStore((state) => state.lockoutRemainingSec);
  const refreshLockout = useGateStore((state) => state.refreshLockout);
  useInterval(refreshLockout, REFRESH_INTERVAL_MS);

  return (
    <MessageStep
      pose="inactive"
      title={t("gate.lockout.title")}
      message={t("gate.lockout.message", { attemptCount: MAX_FAILED_ATTEMPTS })}
      onClose={onClose}
    >
      <View
        accessible
        role="timer"
        aria-label={t("gate.lockout.remaining", { count: remainingSec })}
        style={styles.countdown}
      >
        <Icon name="lock-closed" size={28} color={colors.accent} />
        <Text variant="display" color={colors.accent} style={styles.time}>
          {formatDuration(remainingSec)}
        </Text>
      </View>
    </MessageStep>
  );
}
