import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BurstsLink } from "../../components/manageMedia/BurstsLink";
import { DeleteSheet } from "../../components/manageMedia/DeleteSheet";
import { ManageMediaToolbar } from "../../components/manageMedia/ManageMediaToolbar";
import { MediaFilterControl } from "../../components/manageMedia/MediaFilterControl";
import { SaveSheet } from "../../components/manageMedia/SaveSheet";
import { SelectionScreen } from "../../components/manageMedia/SelectionScreen";
import { useMediaStore } from "../../context/AppContext";
import { useSaveToPhotos } from "../../hooks/manageMedia/useSaveToPhotos";
import { useSelection } from "../../hooks/manageMedia/useSelection";
import { useShareItem } from "../../hooks/manageMedia/useShareItem";
import { useSnackbar } from "../../hooks/manageMedia/useSnackbar";
import { useRestore } from "../../hooks/storage/useRestore";
import { selectActiveIds, selectStarredIds } from "../../stores/mediaSelectors";
import { selectUnsavedIds } from "../../stores/parentMediaSelectors";
import { colors } from "../../theme";
import { isUnsaved } from "../../utils/mediaItems";

const ID_SELECTORS_BY_FILTER = {
  all: selectActiveIds,
  starred: selectStarredIds,
  unsaved: selectUnsavedIds,
};

/** The route's optional `initialFilter` and `initialIds` set the filter and the selection. */
export function ManageMediaScreen({ route }) {
  const { t } = useTranslation();
  const { initialFilter = "all", initialIds } = route.params ?? {};
  const [filter, setFilter] = useState(initialFilter);
  const [itemsToDelete, setItemsToDelete] = useState(null);
  const ids = useMediaStore(ID_SELECTORS_BY_FILTER[filter]);
  const isGalleryEmpty = useMediaStore((state) => selectActiveIds(state).length === 0);
  const { selection, getSelectedItems } = useSelection(ids, initialIds);
  const saveFlow = useSaveToPhotos(selection);
  const snackbar = useSnackbar();
  const shareItem = useShareItem(snackbar);
  const { offerUndo, atRiskSheet } = useRestore(snackbar);

  function handleDeleted(items) {
    setItemsToDelete(null);
    offerUndo(items);
  }

  function handleErased(text) {
    setItemsToDelete(null);
    snackbar.showMessage({ text });
  }

  const emptyFilter = isGalleryEmpty ? "all" : filter;
  const savedBadge = {
    icon: "checkmark-done",
    color: colors.success,
    text: t("manageMedia.save.statuses.saved"),
    description: t("manageMedia.save.savedDescription"),
  };
  const saveSheet = saveFlow.step && <SaveSheet flow={saveFlow} />;
  const deleteSheet = itemsToDelete && (
    <DeleteSheet
      items={itemsToDelete}
      onDeleted={handleDeleted}
      onErased={handleErased}
      onDismiss={() => setItemsToDelete(null)}
    />
  );

  return (
    <SelectionScreen
      title={t("parent.titles.ManageMedia")}
      ids={ids}
      selection={selection}
      gridKey={filter}
      gridHeader={filter === "all" ? <BurstsLink /> : null}
      getBadge={(item) => (isUnsaved(item) ? null : savedBadge)}
      emptyState={{
        pose: emptyFilter === "unsaved" ? "success" : "idle",
        title: t(`manageMedia.filters.${emptyFilter}.emptyTitle`),
        message: t(`manageMedia.filters.${emptyFilter}.emptyMessage`),
      }}
      snackbar={snackbar}
      sheet={saveSheet || deleteSheet || atRiskSheet}
      renderToolbar={(openPreview) => (
        <ManageMediaToolbar
          selection={selection}
          onSave={() => saveFlow.requestSave(getSelectedItems())}
          onPreview={openPreview}
          onShare={() => shareItem(getSelectedItems())}
          onDelete={() => setItemsToDelete(getSelectedItems())}
        />
      )}
    >
      <MediaFilterControl
        filters={Object.keys(ID_SELECTORS_BY_FILTER)}
        value={filter}
        onChange={setFilter}
      />
    </SelectionScreen>
  );
}
