import { useTranslation } from "react-i18next";
import { MascotMessage } from "../components/common/MascotMessage";
import { NightSky } from "../components/common/NightSky";
import { Screen } from "../components/common/Screen";

/** Replaces the app when the stored data has a newer schema version, so that nothing writes to it. */
export function NewerDataScreen() {
  const { t } = useTranslation();

  return (
    <Screen background={<NightSky />}>
      <MascotMessage
        pose="inactive"
        title={t("common.newerData.title")}
        message={t("common.newerData.message")}
      />
    </Screen>
  );
}
