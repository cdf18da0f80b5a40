import { useTranslation } from "react-i18next";
import { useNotice } from "../useNotice";

const SNACKBAR_DURATION_MS = 8000;

/** Times one Snackbar `message`: `{ text, isError, removedItems }`. `removedItems` adds Undo. */
export function useSnackbar() {
  const { t } = useTranslation();
  const { notice, showNotice } = useNotice(SNACKBAR_DURATION_MS);

  function showRemoval(removedItems) {
    showNotice({ text: t("manageMedia.removed", { count: removedItems.length }), removedItems });
  }

  return { message: notice, showMessage: showNotice, showRemoval };
}
