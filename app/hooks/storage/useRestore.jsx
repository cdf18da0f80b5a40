import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AtRiskSheet } from "../../components/storage/AtRiskSheet";
import { useStores } from "../../context/AppContext";
import { restoreAndFindAtRisk } from "../../stores/cleanupPlans";
import { logError } from "../../utils/logError";

/**
 * Restores items and reports the result to `snackbar`. `offerUndo(items)` reports their removal there.
 * `atRiskSheet`, a screen's overlay, is set when the next cleanup would remove some of them again.
 */
export function useRestore(snackbar) {
  const { t } = useTranslation();
  const stores = useStores();
  const [isRestoring, setIsRestoring] = useState(false);
  const [atRiskItems, setAtRiskItems] = useState([]);

  async function restoreItems(items) {
    setIsRestoring(true);
    try {
      setAtRiskItems(await restoreAndFindAtRisk(stores, items));
      snackbar.showMessage({ text: t("storage.restore.done", { count: items.length }) });
    } catch (error) {
      logError(error);
      snackbar.showMessage({
        text: t("storage.restore.failed"),
        isError: true,
        action: { label: t("common.tryAgain"), onPress: () => restoreItems(items) },
      });
    }
    setIsRestoring(false);
  }

  function offerUndo(items) {
    snackbar.showMessage({
      text: t("manageMedia.removed", { count: items.length }),
      action: { label: t("storage.undo"), onPress: () => restoreItems(items) },
    });
  }

  const atRiskSheet = atRiskItems.length > 0 && (
    <AtRiskSheet items={atRiskItems} onClose={() => setAtRiskItems([])} />
  );

  return { restoreItems, offerUndo, isRestoring, atRiskSheet };
}
