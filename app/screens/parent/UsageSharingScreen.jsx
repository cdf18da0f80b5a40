import { useTranslation } from "react-i18next";
import { ParentScreen } from "../../components/parent/ParentScreen";
import { InfoRow, SwitchRow } from "../../components/parent/Row";
import { Section } from "../../components/parent/Section";
import { IllustratedCard } from "../../components/settings/IllustratedCard";
import { PendingCountsSection } from "../../components/usage/PendingCountsSection";
import { SentCountsSection } from "../../components/usage/SentCountsSection";
import { useServices, useSettingsStore } from "../../context/AppContext";
import { colors } from "../../theme";

const EXCLUDED_DATA_ICONS = {
  media: "images",
  text: "person",
  location: "location",
  identifiers: "finger-print",
};

export function UsageSharingScreen() {
  const { t } = useTranslation();
  const { isAvailable } = useServices().usage;
  const usageSharing = useSettingsStore((state) => state.settings.usageSharing);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const introKey = isAvailable ? "parent.usage.available" : "parent.usage.unavailable";

  return (
    <ParentScreen title={t("parent.titles.UsageSharing")}>
      <IllustratedCard
        pose={isAvailable ? "idle" : "inactive"}
        picture="seedling"
        title={t(`${introKey}.title`)}
        message={t(`${introKey}.message`)}
      />
      {isAvailable && (
        <>
          <Section footer={t(usageSharing ? "parent.usage.footerOn" : "parent.usage.footerOff")}>
            <SwitchRow
              icon="stats-chart"
              color={colors.violet}
              title={t("parent.usage.switch")}
              isOn={usageSharing}
              onChange={(isOn) => updateSettings({ usageSharing: isOn })}
            />
          </Section>
          {usageSharing && <PendingCountsSection />}
          <SentCountsSection />
        </>
      )}
      <Section title={t("parent.usage.excluded.title")}>
        {Object.entries(EXCLUDED_DATA_ICONS).map(([dataType, icon]) => (
          <InfoRow
            key={dataType}
            icon={icon}
            color={colors.danger}
            title={t(`parent.usage.excluded.${dataType}`)}
          />
        ))}
      </Section>
    </ParentScreen>
  );
}
