import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSettingsStore, useStores } from "../../context/AppContext";
import { planNextCleanup } from "../../stores/cleanupPlans";
import { sumBytes } from "../../utils/cleanup";
import { formatBytes } from "../../utils/format";
import { getItemIds, isUnsaved } from "../../utils/mediaItems";
import { ParentSheet } from "../parent/ParentSheet";
import { RemovalWarnings } from "./RemovalWarnings";
import { ThumbnailGrid } from "./ThumbnailGrid";

/** Shows what a schedule that was just turned on will remove, while there is time to save it. */
export function FirstCleanupSheet({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const schedule = useSettingsStore((state) => state.settings.cleanupSchedule);
  const [items] = useState(() => planNextCleanup(stores));

  function openManageMedia() {
    onClose();
    navigation.navigate("ManageMedia", {
      initialFilter: "unsaved",
      initialIds: getItemIds(items.filter(isUnsaved)),
    });
  }

  const doneAction = { label: t("common.done"), onPress: onClose };
  const saveAction = {
    label: t("storage.firstCleanup.save"),
    tone: "secondary",
    onPress: openManageMedia,
  };

  return (
    <ParentSheet
      icon="calendar"
      title={t(`storage.firstCleanup.${schedule}`)}
      message={t("storage.firstCleanup.message", {
        count: items.length,
        size: formatBytes(sumBytes(items)),
      })}
      actions={items.length > 0 ? [doneAction, saveAction] : [doneAction]}
      onDismiss={onClose}
    >
      <ThumbnailGrid items={items} />
      <RemovalWarnings items={items} />
    </ParentSheet>
  );
}
