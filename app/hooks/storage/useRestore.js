import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStores } from "../../context/AppContext";
import { restoreAndFindAtRisk } from "../../stores/cleanupPlans";
import { logError } from "../../utils/logError";

/**
 * Restores items and reports the result to `snackbar`. `atRiskItems` are the restored items that
 * the next cleanup would remove again.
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
      snackbar.showMessage({ text: t("storage.restore.failed"), isError: true });
    }
    setIsRestoring(false);
  }

  return { restoreItems, isRestoring, atRiskItems, clearAtRiskItems: () => setAtRiskItems([]) };
}
