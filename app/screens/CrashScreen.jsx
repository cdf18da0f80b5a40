import { useTranslation } from "react-i18next";
import { MascotMessage } from "../components/common/MascotMessage";
import { NightSky } from "../components/common/NightSky";
import { Screen } from "../components/common/Screen";

export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();

  return (
    <Screen background={<NightSky />}>
      <MascotMessage
        pose="error"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        action={{ icon: "refresh", label: t("common.tryAgain"), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
