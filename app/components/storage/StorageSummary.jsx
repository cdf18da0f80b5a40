import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useMediaStore, useSettingsStore } from "../../context/AppContext";
import { useLoadFailure } from "../../hooks/manageMedia/useLoadFailure";
import { selectIsMediaReady } from "../../stores/mediaSelectors";
import { selectStorageUsage } from "../../stores/parentMediaSelectors";
import { colors } from "../../theme";
import { formatBytes } from "../../utils/format";
import { Text } from "../common/Text";
import { Callout } from "../parent/Callout";
import { Section, SectionContent } from "../parent/Section";
import { StorageBar } from "./StorageBar";
import { styles } from "./StorageSummary.styles";

function StorageTotals() {
  const { t } = useTranslation();
  const storageUsage = useMediaStore(selectStorageUsage);
  const { budgetBytes, countLimit } = useSettingsStore((state) => state.settings);
  const isOverBudget = storageUsage.totalBytes > budgetBytes;
  const isOverLimit = storageUsage.itemCount > countLimit;

  return (
    <>
      <View accessible style={styles.totals}>
        <Text variant="title" color={isOverBudget ? colors.dangerLight : colors.text}>
          {formatBytes(storageUsage.totalBytes)}
        </Text>
        <Text color={colors.textMuted} style={styles.budget}>
          {t("storage.summary.budget", { size: formatBytes(budgetBytes) })}
        </Text>
        <Text variant="caption" color={isOverLimit ? colors.dangerLight : colors.textMuted}>
          {t("storage.summary.itemCount", { count: storageUsage.itemCount, countLimit })}
        </Text>
      </View>
      <StorageBar storageUsage={storageUsage} budgetBytes={budgetBytes} />
    </>
  );
}

/** The gallery's size and item count, against the budget and the limit. */
export function StorageSummary() {
  const { t } = useTranslation();
  const isReady = useMediaStore(selectIsMediaReady);
  const loadFailure = useLoadFailure();
  if (loadFailure) return <Callout icon="alert-circle" color={colors.danger} {...loadFailure} />;

  return (
    <Section>
      <SectionContent style={styles.card}>
        {isReady ? (
          <StorageTotals />
        ) : (
          <ActivityIndicator accessible aria-label={t("common.loading")} color={colors.accent} />
        )}
      </SectionContent>
    </Section>
  );
}
