import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStores } from "../../context/AppContext";
import { useStorageWarnings } from "../../hooks/storage/useStorageWarnings";
import { planCleanupAt, restoreAndFindAtRisk } from "../../stores/cleanupPlans";
import { applyCleanup } from "../../stores/maintenance";
import { colors } from "../../theme";
import { RETENTION_DAYS } from "../../utils/cleanup";
import { ParentSheet } from "../parent/ParentSheet";
import { AtRiskSheet } from "./AtRiskSheet";
import { RemovalSheet } from "./RemovalSheet";
import { RemovalWarnings } from "./RemovalWarnings";

function EmptyPlanSheet({ onClose }) {
  const { t } = useTranslation();
  const hasWarnings = useStorageWarnings().length > 0;

  return (
    <ParentSheet
      icon={hasWarnings ? "star" : "checkmark-circle"}
      color={hasWarnings ? colors.accent : colors.success}
      title={t("storage.cleanup.empty.title")}
      message={t(`storage.cleanup.empty.${hasWarnings ? "onlyStarred" : "withinLimits"}`)}
      actions={[{ label: t("common.done"), onPress: onClose }]}
      onDismiss={onClose}
    />
  );
}

function PreviewSheet({ items, onApplied, onErased, onClose }) {
  const { t } = useTranslation();
  const stores = useStores();
  const count = items.length;

  async function removeItems() {
    await applyCleanup(stores, items);
    onApplied();
  }

  return (
    <RemovalSheet
      icon="sparkles"
      title={t("storage.cleanup.previewTitle", { count })}
      message={t("storage.retention", { count, dayCount: RETENTION_DAYS })}
      failureTitle={t("storage.removalFailed")}
      items={items}
      actions={[{ label: t("storage.cleanup.confirm", { count }), write: removeItems }]}
      onErased={onErased}
      onDismiss={onClose}
    >
      <RemovalWarnings items={items} />
    </RemovalSheet>
  );
}

function ResultSheet({ items, onErased, onClose }) {
  const { t } = useTranslation();
  const stores = useStores();
  const [atRiskItems, setAtRiskItems] = useState(null);
  const count = items.length;
  if (atRiskItems) return <AtRiskSheet items={atRiskItems} onClose={onClose} />;

  async function undoCleanup() {
    const plannedItems = await restoreAndFindAtRisk(stores, items);
    if (plannedItems.length > 0) setAtRiskItems(plannedItems);
    else onClose();
  }

  return (
    <RemovalSheet
      icon="checkmark-circle"
      color={colors.success}
      title={t("storage.cleanup.resultTitle", { count })}
      message={t("storage.retention", { count, dayCount: RETENTION_DAYS })}
      failureTitle={t("storage.restore.failed")}
      items={items}
      actions={[
        { label: t("storage.undo"), icon: "arrow-undo", tone: "secondary", write: undoCleanup },
      ]}
      dismissLabel={t("common.done")}
      onErased={onErased}
      onDismiss={onClose}
    />
  );
}

/** "Run cleanup now". The plan is made once, so that exactly the previewed items are removed. */
export function CleanupSheet({ onErased, onClose }) {
  const stores = useStores();
  const [items] = useState(() => planCleanupAt(stores, Date.now()));
  const [isApplied, setIsApplied] = useState(false);

  if (items.length === 0) return <EmptyPlanSheet onClose={onClose} />;
  if (isApplied) return <ResultSheet items={items} onErased={onErased} onClose={onClose} />;
  return (
    <PreviewSheet
      items={items}
      onApplied={() => setIsApplied(true)}
      onErased={onErased}
      onClose={onClose}
    />
  );
}
