import { useTranslation } from "react-i18next";
import { useSettingsStore } from "../../context/AppContext";
import { formatBytes } from "../../utils/format";
import { BUDGET_BYTES_OPTIONS, COUNT_LIMIT_OPTIONS } from "../../utils/settings";
import { Section } from "../parent/Section";
import { SliderRow } from "./SliderRow";

export function LimitsSection() {
  const { t } = useTranslation();
  const settings = useSettingsStore((state) => state.settings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  return (
    <Section title={t("storage.limits.title")}>
      <SliderRow
        title={t("storage.limits.budget")}
        options={BUDGET_BYTES_OPTIONS}
        value={settings.budgetBytes}
        valueText={formatBytes(settings.budgetBytes)}
        onChange={(budgetBytes) => updateSettings({ budgetBytes })}
      />
      <SliderRow
        title={t("storage.limits.countLimit")}
        options={COUNT_LIMIT_OPTIONS}
        value={settings.countLimit}
        valueText={t("storage.limits.countValue", { count: settings.countLimit })}
        onChange={(countLimit) => updateSettings({ countLimit })}
      />
    </Section>
  );
}
