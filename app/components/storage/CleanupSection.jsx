import { useTranslation } from "react-i18next";
import { useSettingsStore, useStores } from "../../context/AppContext";
import { startCleanupSchedule } from "../../stores/maintenance";
import { colors } from "../../theme";
import { CLEANUP_AGE_DAYS_OPTIONS, CLEANUP_SCHEDULE_OPTIONS } from "../../utils/settings";
import { Text } from "../common/Text";
import { SwitchRow } from "../parent/Row";
import { Section, SectionContent } from "../parent/Section";
import { SegmentedControl } from "../parent/SegmentedControl";
import { styles } from "./CleanupSection.styles";

export function CleanupSection({ onScheduleEnabled }) {
  const { t } = useTranslation();
  const stores = useStores();
  const settings = useSettingsStore((state) => state.settings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  function changeSchedule(cleanupSchedule) {
    if (cleanupSchedule !== settings.cleanupSchedule && cleanupSchedule !== "off") {
      startCleanupSchedule(stores, cleanupSchedule);
      onScheduleEnabled();
    } else {
      updateSettings({ cleanupSchedule });
    }
  }

  return (
    <Section title={t("storage.rules.title")}>
      <SectionContent style={styles.controls}>
        <SegmentedControl
          label={t("storage.rules.schedule")}
          options={CLEANUP_SCHEDULE_OPTIONS.map((schedule) => ({
            value: schedule,
            label: t(`storage.schedules.${schedule}`),
          }))}
          value={settings.cleanupSchedule}
          onChange={changeSchedule}
        />
        <Text variant="caption" color={colors.textMuted} style={styles.label}>
          {t("storage.rules.age")}
        </Text>
        <SegmentedControl
          label={t("storage.rules.age")}
          options={CLEANUP_AGE_DAYS_OPTIONS.map((count) => ({
            value: count,
            label: t("storage.dayCount", { count }),
          }))}
          value={settings.cleanupAgeDays}
          onChange={(cleanupAgeDays) => updateSettings({ cleanupAgeDays })}
        />
      </SectionContent>
      <SwitchRow
        title={t("storage.rules.protect")}
        description={t(`storage.rules.${settings.protectStarred ? "protectOn" : "protectOff"}`)}
        isOn={settings.protectStarred}
        onChange={(protectStarred) => updateSettings({ protectStarred })}
      />
    </Section>
  );
}
