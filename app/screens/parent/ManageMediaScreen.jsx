import { useTranslation } from "react-i18next";
import { ParentScreen } from "../../components/parent/ParentScreen";

export function ManageMediaScreen() {
  const { t } = useTranslation();

  return <ParentScreen title={t("manageMedia.title")} />;
}
