import { useTranslation } from "react-i18next";
import { navigateToStorage } from "../../utils/navigateToStorage";
import { MascotMessage } from "./MascotMessage";

/** Its action leads through the parent gate to Storage, by `onOpenScreen(routeName, params)`. */
export function LowSpaceMessage({ onOpenScreen }) {
  const { t } = useTranslation();
  const openStorage = () => navigateToStorage(onOpenScreen);

  return (
    <MascotMessage
      pose="error"
      title={t("common.lowSpace")}
      message={t("camera.lowSpace.message")}
      action={{ icon: "hand-left", label: t("common.makeSpace"), onPress: openStorage }}
    />
  );
}
