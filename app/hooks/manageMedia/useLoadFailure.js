import { useTranslation } from "react-i18next";
import { useMediaStore } from "../../context/AppContext";
import { logError } from "../../utils/logError";

/** Returns the `title`, `message` and retry `action` for a failed load of the records, or null. */
export function useLoadFailure() {
  const { t } = useTranslation();
  const hasFailed = useMediaStore((state) => state.status === "failed");
  const loadItems = useMediaStore((state) => state.loadItems);
  if (!hasFailed) return null;

  return {
    title: t("manageMedia.loadFailed.title"),
    message: t("manageMedia.loadFailed.message"),
    action: { label: t("common.tryAgain"), onPress: () => loadItems().catch(logError) },
  };
}
