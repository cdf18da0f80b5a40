import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMediaStore, useSettingsStore } from "../../context/AppContext";
import { useNowMs } from "../../hooks/useNowMs";
import { selectActiveItems } from "../../stores/mediaSelectors";
import { colors } from "../../theme";
import { getNextCleanupAtMs, planCleanup, sumBytes } from "../../utils/cleanup";
import { formatBytes } from "../../utils/format";
import { Text } from "../common/Text";
import { Button } from "../parent/Button";
import { styles } from "./RunCleanupButton.styles";

function CleanupForecast({ settings }) {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const items = useMediaStore(selectActiveItems);
  const plannedItems = planCleanup({ items, settings, nowMs });
  const nextRunAtMs = getNextCleanupAtMs(settings, nowMs);

  const size = formatBytes(sumBytes(plannedItems));
  const sentences = [t("storage.cleanup.forecast", { count: plannedItems.length, size })];
  if (nextRunAtMs === nowMs) sentences.push(t("storage.cleanup.nextRunDue"));
  else if (nextRunAtMs !== null) {
    const duration = formatDistanceStrict(nextRunAtMs, nowMs);
    const count = planCleanup({ items, settings, nowMs: nextRunAtMs }).length;
    sentences.push(t("storage.cleanup.nextRun", { duration, count }));
  }

  return (
    <Text variant="caption" color={colors.textMuted} align="center">
      {sentences.join(" ")}
    </Text>
  );
}

/** The button, over a line that says what it would remove and when the schedule runs next. */
export function RunCleanupButton({ onPress }) {
  const { t } = useTranslation();
  const settings = useSettingsStore((state) => state.settings);

  return (
    <View style={styles.container}>
      <Button icon="sparkles" label={t("storage.cleanup.action")} onPress={onPress} />
      {/* The key resets `nowMs`, to which a newer `lastCleanupAt` would be a future time. */}
      <CleanupForecast key={settings.lastCleanupAt} settings={settings} />
    </View>
  );
}
