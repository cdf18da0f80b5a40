import { useTranslation } from "react-i18next";
import { MascotSheet } from "../common/MascotSheet";

export function CaptureFailedSheet({ onDismiss }) {
  const { t } = useTranslation();

  return (
    <MascotSheet
      title={t("camera.writeFailed")}
      action={{ icon: "refresh", label: t("common.tryAgain"), onPress: onDismiss }}
      onDismiss={onDismiss}
    />
  );
}
