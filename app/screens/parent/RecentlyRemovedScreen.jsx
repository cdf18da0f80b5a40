import { useTranslation } from "react-i18next";
import { ParentScreen } from "../../components/parent/ParentScreen";

export function RecentlyRemovedScreen() {
  const { t } = useTranslation();

  return <ParentScreen title={t("storage.removed.title")} />;
}
