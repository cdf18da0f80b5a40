import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSpokenPrompt } from "../../hooks/useSpokenPrompt";
import { ActionButton } from "../common/ActionButton";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { styles } from "./DiscardSheet.styles";

export function DiscardSheet({ onDiscard, onDismiss }) {
  const { t } = useTranslation();
  const title = t("editor.discard.title");
  useSpokenPrompt(title);

  return (
    <Sheet onDismiss={onDismiss}>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <View style={styles.actions}>
        <ActionButton
          isStacked
          tone="danger"
          icon="trash"
          label={t("editor.discard.confirm")}
          onPress={onDiscard}
          style={styles.action}
        />
        <ActionButton
          isStacked
          tone="success"
          icon="brush"
          label={t("editor.keepGoing")}
          onPress={onDismiss}
          style={styles.action}
        />
      </View>
    </Sheet>
  );
}
