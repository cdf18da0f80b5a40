import { useTranslation } from "react-i18next";
import { ParentScreen } from "../../components/parent/ParentScreen";

export function StorageScreen() {
  const { t } = useTranslation();

  return <ParentScreen title={t("storage.title")} />;
}
