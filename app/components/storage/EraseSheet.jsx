import { useTranslation } from "react-i18next";
import { useMediaStore } from "../../context/AppContext";
import { colors } from "../../theme";
import { sumBytes } from "../../utils/cleanup";
import { formatBytes } from "../../utils/format";
import { getItemIds } from "../../utils/mediaItems";
import { RemovalWarnings } from "./RemovalWarnings";
import { WriteSheet } from "./WriteSheet";

/** Asks before erasing `items` permanently, then calls `onErased(resultText)`. */
export function EraseSheet({ items, onErased, onDismiss }) {
  const { t } = useTranslation();
  const purgeItems = useMediaStore((state) => state.purgeItems);
  const totals = { count: items.length, size: formatBytes(sumBytes(items)) };

  async function eraseItems() {
    await purgeItems(getItemIds(items));
    onErased(t("storage.erase.done", totals));
  }

  return (
    <WriteSheet
      icon="warning"
      color={colors.danger}
      title={t("storage.erase.title", totals)}
      message={t("storage.erase.message", totals)}
      failureTitle={t("storage.erase.failed")}
      items={items}
      actions={[{ label: t("storage.erase.confirm", totals), tone: "danger", write: eraseItems }]}
      onDismiss={onDismiss}
    >
      <RemovalWarnings items={items} />
    </WriteSheet>
  );
}
