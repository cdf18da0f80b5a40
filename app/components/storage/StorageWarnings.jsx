import { useTranslation } from "react-i18next";
import { useStorageWarnings } from "../../hooks/storage/useStorageWarnings";
import { Callout } from "../parent/Callout";

const ICONS_BY_WARNING = {
  starredOverBudget: "star",
  starredOverLimit: "star",
  overBudget: "server",
  overLimit: "images",
};

export function StorageWarnings() {
  const { t } = useTranslation();
  const warnings = useStorageWarnings();

  return warnings.map((warning) => (
    <Callout
      key={warning}
      icon={ICONS_BY_WARNING[warning]}
      title={t(`storage.warnings.${warning}.title`)}
      message={t(`storage.warnings.${warning}.message`)}
    />
  ));
}
