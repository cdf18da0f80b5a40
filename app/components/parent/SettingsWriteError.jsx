import { useTranslation } from "react-i18next";
import { useSettingsStore } from "../../context/AppContext";
import { colors } from "../../theme";
import { Callout } from "./Callout";

/** Shows that the last change to the settings was not stored, and offers a retry. */
export function SettingsWriteError() {
  const { t } = useTranslation();
  const hasWriteFailed = useSettingsStore((state) => state.hasWriteFailed);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  if (!hasWriteFailed) return null;

  return (
    <Callout
      icon="alert-circle"
      color={colors.danger}
      title={t("common.settingsWriteFailed.title")}
      message={t("common.settingsWriteFailed.message")}
      action={{ label: t("common.tryAgain"), onPress: () => updateSettings({}) }}
    />
  );
}
