import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { PIN_LENGTH } from "../../utils/gateRules";
import { KeypadPrompt } from "./KeypadPrompt";
import { styles } from "./PinPrompt.styles";

function PinEntry({ digits, color }) {
  const { t } = useTranslation();
  const label = t("gate.pin.progress", { enteredCount: digits.length, totalCount: PIN_LENGTH });

  return (
    <View accessible aria-label={label} style={styles.cells}>
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.cell, index === digits.length && { borderColor: color }]}>
          {index < digits.length && <View style={styles.dot} />}
        </View>
      ))}
    </View>
  );
}

/** A KeypadPrompt for a PIN, whose digits are masked. */
export function PinPrompt({ title, status, ...promptProps }) {
  useAnnouncement(`${title}. ${status.text}`);

  return (
    <KeypadPrompt
      icon="key"
      title={title}
      minLength={PIN_LENGTH}
      maxLength={PIN_LENGTH}
      status={status}
      renderEntry={(entryProps) => <PinEntry {...entryProps} />}
      {...promptProps}
    />
  );
}
