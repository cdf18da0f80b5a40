import { useTranslation } from "react-i18next";
import { useMediaStore } from "../../context/AppContext";
import { colors } from "../../theme";
import { RETENTION_DAYS } from "../../utils/cleanup";
import { getItemIds } from "../../utils/mediaItems";
import { RemovalSheet } from "../storage/RemovalSheet";
import { RemovalWarnings } from "../storage/RemovalWarnings";

/** Asks before moving `items` to Recently removed. `onErased` is that of RemovalSheet. */
export function DeleteSheet({ items, onDeleted, onErased, onDismiss }) {
  const { t } = useTranslation();
  const softDeleteItems = useMediaStore((state) => state.softDeleteItems);
  const count = items.length;

  async function deleteItems() {
    await softDeleteItems(getItemIds(items));
    onDeleted(items);
  }

  return (
    <RemovalSheet
      icon="trash"
      color={colors.danger}
      title={t("manageMedia.delete.title", { count })}
      message={t("storage.retention", { count, dayCount: RETENTION_DAYS })}
      failureTitle={t("storage.removalFailed")}
      items={items}
      actions={[
        { label: t("manageMedia.delete.confirm", { count }), tone: "danger", write: deleteItems },
      ]}
      onErased={onErased}
      onDismiss={onDismiss}
    >
      <RemovalWarnings items={items} />
    </RemovalSheet>
  );
}
