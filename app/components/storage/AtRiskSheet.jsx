import { useTranslation } from "react-i18next";
import { useMediaStore, useSettingsStore } from "../../context/AppContext";
import { getItemIds } from "../../utils/mediaItems";
import { WriteSheet } from "./WriteSheet";

/** Says that the next cleanup would remove the restored `items` again, and offers to star them. */
export function AtRiskSheet({ items, onClose }) {
  const { t } = useTranslation();
  const setStarred = useMediaStore((state) => state.setStarred);
  const protectStarred = useSettingsStore((state) => state.settings.protectStarred);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const textOptions = { count: items.length, context: protectStarred ? undefined : "unprotected" };

  async function protectItems() {
    await setStarred(getItemIds(items), true);
    const isStored = await updateSettings({ protectStarred: true });
    if (!isStored) throw new Error("protectItems: the protectStarred setting was not stored");
    onClose();
  }

  return (
    <WriteSheet
      icon="star"
      title={t("storage.atRisk.title", textOptions)}
      message={t("storage.atRisk.message", textOptions)}
      failureTitle={t("storage.atRisk.failed")}
      items={items}
      actions={[{ label: t("storage.atRisk.star", textOptions), write: protectItems }]}
      dismissLabel={t("storage.atRisk.dismiss")}
      onDismiss={onClose}
    />
  );
}
