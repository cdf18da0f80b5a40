import { useState } from "react";
import { View } from "react-native";
import { MediaMessage } from "./MediaMessage";
import { MediaPreview } from "./MediaPreview";
import { ParentMediaScreen } from "./ParentMediaScreen";
import { SelectableGrid } from "./SelectableGrid";
import { SelectAllButton, SelectionTitle } from "./SelectionHeader";
import { styles } from "./SelectionScreen.styles";
import { Snackbar } from "./Snackbar";

/**
 * The layout that Manage media and Recently removed share: `children`, a SelectableGrid of `ids`
 * with its full-screen preview, and `renderToolbar(openPreview)`. `emptyState` holds the props of a
 * MediaMessage. A new `gridKey` scrolls the grid to its top.
 */
export function SelectionScreen({
  title,
  ids,
  selection,
  gridKey,
  gridHeader,
  getBadge,
  emptyState,
  snackbar,
  sheet,
  renderToolbar,
  children,
}) {
  const [preview, setPreview] = useState(null);
  const isEmpty = ids.length === 0;

  function previewItem(initialId) {
    setPreview({ ids, initialId });
  }

  function openPreview() {
    const lastSelectedId = [...selection.getState().selectedIds].at(-1);
    previewItem(lastSelectedId ?? ids[0]);
  }

  // The preview closes when `ids` change, since one of its items may have been erased.
  const previewDialog = preview?.ids === ids && (
    <MediaPreview {...preview} selection={selection} onClose={() => setPreview(null)} />
  );

  return (
    <ParentMediaScreen
      title={<SelectionTitle selection={selection} title={title} />}
      headerAction={<SelectAllButton selection={selection} ids={ids} />}
      isScrollable={false}
      overlay={sheet || previewDialog}
    >
      {children}
      <View style={styles.body}>
        {isEmpty ? (
          <MediaMessage {...emptyState} />
        ) : (
          <SelectableGrid
            key={gridKey}
            ids={ids}
            header={gridHeader}
            selection={selection}
            getBadge={getBadge}
            onPreview={previewItem}
          />
        )}
        <Snackbar message={snackbar.message} hasBottomInset={isEmpty} />
      </View>
      {!isEmpty && renderToolbar(openPreview)}
    </ParentMediaScreen>
  );
}
