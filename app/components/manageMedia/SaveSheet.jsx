import { useTranslation } from "react-i18next";
import { useServices } from "../../context/AppContext";
import { colors } from "../../theme";
import { logError } from "../../utils/logError";
import { isUnsaved } from "../../utils/mediaItems";
import { ProgressBar } from "../common/ProgressBar";
import { ParentSheet } from "../parent/ParentSheet";
import { ThumbnailGrid } from "../storage/ThumbnailGrid";
import { SaveResultSheet } from "./SaveResultSheet";

function AlreadySavedSheet({ flow: { step, saveItems, closeStep } }) {
  const { t } = useTranslation();
  const savedItems = step.items.filter((item) => !isUnsaved(item));
  const unsavedItems = step.items.filter(isUnsaved);
  const saveAll = () => saveItems(step.items);
  const saveActions =
    unsavedItems.length === 0
      ? [{ label: t("manageMedia.save.confirm.saveAgain"), onPress: saveAll }]
      : [
          {
            label: t("manageMedia.save.confirm.saveNew", { count: unsavedItems.length }),
            onPress: () => saveItems(unsavedItems),
          },
          {
            label: t("manageMedia.save.confirm.saveAll", { count: step.items.length }),
            tone: "secondary",
            onPress: saveAll,
          },
        ];

  return (
    <ParentSheet
      icon="copy"
      title={t("manageMedia.save.confirm.title", { count: savedItems.length })}
      message={t("manageMedia.save.confirm.message")}
      actions={[
        ...saveActions,
        { label: t("common.cancel"), tone: "secondary", onPress: closeStep },
      ]}
      onDismiss={closeStep}
    >
      <ThumbnailGrid items={savedItems} />
    </ParentSheet>
  );
}

function PermissionDeniedSheet({ flow: { closeStep } }) {
  const { t } = useTranslation();
  const { system } = useServices();

  return (
    <ParentSheet
      icon="lock-closed"
      title={t("manageMedia.save.denied.title")}
      message={t(`manageMedia.save.denied.${system.platform}`)}
      actions={[
        {
          label: t("common.openSettings"),
          onPress: () => system.openSettings().then(closeStep, logError),
        },
        { label: t("common.cancel"), tone: "secondary", onPress: closeStep },
      ]}
      onDismiss={closeStep}
    />
  );
}

function SaveProgressSheet({ flow: { step, cancelSave } }) {
  const { t } = useTranslation();
  const { items, completedCount } = step;
  const title = t("manageMedia.save.progress");

  return (
    <ParentSheet
      icon="download"
      color={colors.blue}
      title={title}
      message={t("manageMedia.position", { position: completedCount + 1, total: items.length })}
      actions={[{ label: t("common.cancel"), tone: "secondary", onPress: cancelSave }]}
      onDismiss={cancelSave}
    >
      <ProgressBar label={title} progress={completedCount / items.length} />
    </ParentSheet>
  );
}

const SHEETS_BY_STEP = {
  confirm: AlreadySavedSheet,
  denied: PermissionDeniedSheet,
  saving: SaveProgressSheet,
  finished: SaveResultSheet,
};

/** The sheet for the current step of `flow`, a result of `useSaveToPhotos`. */
export function SaveSheet({ flow }) {
  const StepSheet = SHEETS_BY_STEP[flow.step.name];
  return <StepSheet flow={flow} />;
}
