import { useTranslation } from "react-i18next";
import { useServices } from "../../context/AppContext";
import { sizes } from "../../theme";
import { logError } from "../../utils/logError";
import { useScreenLayout } from "../useScreenLayout";

/** Returns `shareItem(selectedItems)`. The share sheet takes one file; a refusal goes to `snackbar`. */
export function useShareItem(snackbar) {
  const { t } = useTranslation();
  const { files, sharing } = useServices();
  const { width, height, insets } = useScreenLayout();

  return async function shareItem(selectedItems) {
    if (selectedItems.length !== 1) {
      snackbar.showMessage({ text: t("manageMedia.share.oneOnly"), isError: true });
      return;
    }

    // On an iPad the share sheet is a popover, which points at the toolbar.
    const toolbarTop = height - insets.bottom - sizes.parentButton;
    const anchor = { x: 0, y: toolbarTop, width, height: sizes.parentButton };
    try {
      await sharing.shareFile(files.getUri(selectedItems[0].filePath), { anchor });
    } catch (error) {
      logError(error);
      snackbar.showMessage({ text: t("manageMedia.share.failed"), isError: true });
    }
  };
}
