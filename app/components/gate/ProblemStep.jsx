import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useGateStore } from "../../context/AppContext";
import { useAttemptStatus } from "../../hooks/gate/useAttemptStatus";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { PARENT_SESSION_MINUTES } from "../../utils/gateRules";
import { Text } from "../common/Text";
import { KeypadPrompt } from "./KeypadPrompt";
import { styles } from "./ProblemStep.styles";

const OPERATOR_SYMBOLS = { addition: "+", subtraction: "−", multiplication: "×" };
const MAX_ANSWER_LENGTH = 3;

export function ProblemStep({ purpose, wasRejected, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { isNarrow } = useScreenLayout();
  const { operation, left, right } = useGateStore((state) => state.problem);
  const status = useAttemptStatus(wasRejected);
  const question = t(`gate.question.${operation}`, { left, right });
  // The numbers already exceed the largest body text. Scaled, they would push Enter off the screen.
  const numberProps = {
    variant: "display",
    allowFontScaling: false,
    style: !isNarrow && styles.largeNumber,
  };
  useAnnouncement(`${status.text}. ${question}`);

  return (
    <KeypadPrompt
      icon="lock-closed"
      title={t(`gate.purpose.${purpose}.title`)}
      message={t(`gate.purpose.${purpose}.message`, { minuteCount: PARENT_SESSION_MINUTES })}
      minLength={1}
      maxLength={MAX_ANSWER_LENGTH}
      status={status}
      renderEntry={({ digits, color }) => (
        <View style={styles.equation}>
          <Text testID="gate-problem" aria-label={question} {...numberProps}>
            {`${left} ${OPERATOR_SYMBOLS[operation]} ${right} =`}
          </Text>
          <View
            accessible
            aria-label={digits ? t("gate.answer", { digits }) : t("gate.answerEmpty")}
            style={[styles.answer, { borderColor: color }]}
          >
            <Text color={color} {...numberProps}>
              {digits}
            </Text>
          </View>
        </View>
      )}
      onSubmit={onSubmit}
      onClose={onClose}
    />
  );
}
