import { useTranslation } from "react-i18next";
import { useSelectedCount } from "../../hooks/manageMedia/useSelection";
import { Button } from "../parent/Button";
import { styles } from "./RecentlyRemovedToolbar.styles";
import { Toolbar, ToolbarButton } from "./Toolbar";

export function RecentlyRemovedToolbar({ selection, isRestoring, onRestore, onPreview, onErase }) {
  const { t } = useTranslation();
  const disabled = useSelectedCount(selection) === 0 || isRestoring;

  return (
    <Toolbar
      mainAction={{
        label: t("storage.restore.action"),
        icon: "arrow-undo-outline",
        isBusy: isRestoring,
        disabled,
        onPress: onRestore,
      }}
    >
      <ToolbarButton icon="expand" label={t("manageMedia.preview.action")} onPress={onPreview} />
      <Button
        tone="danger"
        label={t("storage.erase.action")}
        disabled={disabled}
        style={styles.erase}
        onPress={onErase}
      />
    </Toolbar>
  );
}
