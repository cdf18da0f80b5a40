import { useTranslation } from "react-i18next";
import { useSelectedCount } from "../../hooks/manageMedia/useSelection";
import { Toolbar, ToolbarButton } from "./Toolbar";

export function ManageMediaToolbar({ selection, onSave, onPreview, onShare, onDelete }) {
  const { t } = useTranslation();
  const disabled = useSelectedCount(selection) === 0;

  return (
    <Toolbar
      mainAction={{
        label: t("manageMedia.save.action"),
        icon: "download-outline",
        disabled,
        onPress: onSave,
      }}
    >
      <ToolbarButton icon="expand" label={t("manageMedia.preview.action")} onPress={onPreview} />
      <ToolbarButton
        icon="share-outline"
        label={t("manageMedia.share.action")}
        disabled={disabled}
        onPress={onShare}
      />
      <ToolbarButton
        isDestructive
        icon="trash-outline"
        label={t("manageMedia.delete.action")}
        disabled={disabled}
        onPress={onDelete}
      />
    </Toolbar>
  );
}
