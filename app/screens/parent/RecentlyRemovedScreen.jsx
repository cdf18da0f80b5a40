import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../../components/common/Text";
import { RecentlyRemovedToolbar } from "../../components/manageMedia/RecentlyRemovedToolbar";
import { SelectionScreen } from "../../components/manageMedia/SelectionScreen";
import { EraseSheet } from "../../components/storage/EraseSheet";
import { useMediaStore } from "../../context/AppContext";
import { useSelection } from "../../hooks/manageMedia/useSelection";
import { useSnackbar } from "../../hooks/manageMedia/useSnackbar";
import { useClearCleanupNotice } from "../../hooks/storage/useClearCleanupNotice";
import { useRestore } from "../../hooks/storage/useRestore";
import { useNowMs } from "../../hooks/useNowMs";
import { selectRecentlyRemovedIds } from "../../stores/parentMediaSelectors";
import { colors } from "../../theme";
import { getRetentionDaysLeft, RETENTION_DAYS } from "../../utils/cleanup";

export function RecentlyRemovedScreen() {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const ids = useMediaStore(selectRecentlyRemovedIds);
  const { selection, getSelectedItems } = useSelection(ids);
  const [itemsToErase, setItemsToErase] = useState(null);
  const snackbar = useSnackbar();
  const { restoreItems, isRestoring, atRiskSheet } = useRestore(snackbar);
  useClearCleanupNotice();

  function getDaysLeftBadge(item) {
    const count = getRetentionDaysLeft(item, nowMs);
    return {
      color: count <= 1 ? colors.dangerLight : colors.text,
      text: t("storage.dayCount", { count }),
      description: t("storage.removed.daysLeft", { count }),
    };
  }

  function handleErased(text) {
    setItemsToErase(null);
    snackbar.showMessage({ text });
  }

  const eraseSheet = itemsToErase && (
    <EraseSheet
      items={itemsToErase}
      onErased={handleErased}
      onDismiss={() => setItemsToErase(null)}
    />
  );

  return (
    <SelectionScreen
      title={t("parent.titles.RecentlyRemoved")}
      ids={ids}
      selection={selection}
      gridHeader={
        <Text variant="caption" color={colors.textMuted}>
          {t("storage.removed.explanation")}
        </Text>
      }
      getBadge={getDaysLeftBadge}
      emptyState={{
        pose: "inactive",
        title: t("storage.removed.emptyTitle"),
        message: t("storage.removed.emptyMessage", { dayCount: RETENTION_DAYS }),
      }}
      snackbar={snackbar}
      sheet={eraseSheet || atRiskSheet}
      renderToolbar={(openPreview) => (
        <RecentlyRemovedToolbar
          selection={selection}
          isRestoring={isRestoring}
          onRestore={() => restoreItems(getSelectedItems())}
          onPreview={openPreview}
          onErase={() => setItemsToErase(getSelectedItems())}
        />
      )}
    />
  );
}
