import { useTranslation } from "react-i18next";
import { View } from "react-native";
import COUNTER_KEYS from "../../../server/usageCounterKeys.json";
import { Text } from "../common/Text";
import { Section, SectionContent } from "../parent/Section";
import { styles } from "./SentCountsSection.styles";

/** Names every counter that the client can send. */
export function SentCountsSection() {
  const { t } = useTranslation();

  return (
    <Section title={t("parent.usage.sent.title")} footer={t("parent.usage.sent.footer")}>
      <SectionContent>
        <Text>{t("parent.usage.sent.message")}</Text>
        <View style={styles.chips}>
          {COUNTER_KEYS.map((key) => (
            <View key={key} style={styles.chip}>
              <Text variant="caption">{t(`parent.usage.counters.${key}`)}</Text>
            </View>
          ))}
        </View>
      </SectionContent>
    </Section>
  );
}
