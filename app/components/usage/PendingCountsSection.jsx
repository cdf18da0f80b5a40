import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useUsageStore } from "../../context/AppContext";
import { colors } from "../../theme";
import { Text } from "../common/Text";
import { InfoRow } from "../parent/Row";
import { Section, SectionContent } from "../parent/Section";

const JSON_INDENT_WIDTH = 4;

/** Shows the body of the next request. */
export function PendingCountsSection() {
  const { t } = useTranslation();
  const periodStart = useUsageStore((state) => state.periodStart);
  const counts = useUsageStore((state) => state.counts);
  const loadCounters = useUsageStore((state) => state.loadCounters);

  useEffect(() => {
    loadCounters();
  }, [loadCounters]);

  if (periodStart === null) {
    return (
      <Section title={t("parent.usage.pending.title")}>
        <InfoRow
          icon="file-tray"
          color={colors.blue}
          title={t("parent.usage.pending.emptyTitle")}
          description={t("parent.usage.pending.emptyMessage")}
        />
      </Section>
    );
  }

  return (
    <Section title={t("parent.usage.pending.title")} footer={t("parent.usage.pending.footer")}>
      <SectionContent>
        <Text testID="pending-counts" color={colors.accentLight}>
          {JSON.stringify({ periodStart, counts }, null, JSON_INDENT_WIDTH)}
        </Text>
      </SectionContent>
    </Section>
  );
}
