import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";
import { colors } from "../../theme";
import { MAX_MESSAGE_LENGTH, MIN_MESSAGE_LENGTH, SUPPORT_TOPICS } from "../../utils/supportRequest";
import { SegmentedControl } from "../parent/SegmentedControl";
import { FormField } from "./FormField";
import { styles } from "./SupportFields.styles";

const LENGTH_LIMITS = { minLength: MIN_MESSAGE_LENGTH, maxLength: MAX_MESSAGE_LENGTH };

export function SupportFields({ draft, errorCodes, onChange, onMessageLayout }) {
  const { t } = useTranslation();
  const formatError = (code) => code && t(`parent.support.errors.${code}`, LENGTH_LIMITS);
  const topicOptions = SUPPORT_TOPICS.map((topic) => ({
    value: topic,
    label: t(`parent.support.topics.${topic}`),
  }));

  return (
    <>
      <FormField label={t("parent.support.topic")} error={formatError(errorCodes.topic)}>
        <SegmentedControl
          label={t("parent.support.topic")}
          options={topicOptions}
          value={draft.topic}
          style={styles.topics}
          onChange={(topic) => onChange({ topic })}
        />
      </FormField>
      <FormField
        label={t("parent.support.message")}
        error={formatError(errorCodes.message)}
        onLayout={onMessageLayout}
      >
        {/* No maxLength: it would cut pasted text without notice. */}
        <TextInput
          multiline
          aria-label={t("parent.support.message")}
          value={draft.message}
          placeholder={t("parent.support.placeholder")}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance="dark"
          textAlignVertical="top"
          style={styles.message}
          onChangeText={(message) => onChange({ message })}
        />
      </FormField>
    </>
  );
}
