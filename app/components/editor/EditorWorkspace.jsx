import { useState } from "react";
import { View } from "react-native";
import { useEditorDraft } from "../../hooks/editor/useEditorDraft";
import { useEditorExit } from "../../hooks/editor/useEditorExit";
import { useEditorLayout } from "../../hooks/editor/useEditorLayout";
import { useRecipeEditor } from "../../hooks/editor/useRecipeEditor";
import { useSaveEdit } from "../../hooks/editor/useSaveEdit";
import { Screen } from "../common/Screen";
import { DEFAULT_BRUSH } from "./brushOptions";
import { DiscardSheet } from "./DiscardSheet";
import { EditorStage } from "./EditorStage";
import { EditorTopBar } from "./EditorTopBar";
import { styles } from "./EditorWorkspace.styles";
import { SaveOverlay } from "./SaveOverlay";
import { ToolPanel } from "./ToolPanel";

/** The Editor once its `session` has loaded. */
export function EditorWorkspace({ session, onCancel }) {
  const { hasSidePanel } = useEditorLayout();
  const [toolId, setToolId] = useState("filters");
  const [brush, setBrush] = useState(DEFAULT_BRUSH);
  const editor = useRecipeEditor(session);
  const save = useSaveEdit(session, editor.recipe);
  const exit = useEditorExit({
    hasChanges: editor.hasChanges,
    isSaving: save.status === "saving",
    savedItem: save.savedItem,
  });
  useEditorDraft(session, exit.hasUnsavedChanges ? editor.recipe : null);

  function selectTool(nextToolId) {
    editor.selection.clearSelection();
    setToolId(nextToolId);
  }

  let overlay = null;
  if (exit.isConfirmingDiscard) {
    overlay = <DiscardSheet onDiscard={exit.confirmDiscard} onDismiss={exit.cancelDiscard} />;
  } else if (save.status !== "idle") {
    overlay = (
      <SaveOverlay status={save.status} onRetry={save.startSave} onDismiss={save.dismissError} />
    );
  }

  return (
    <Screen hasBottomInset={hasSidePanel} overlay={overlay}>
      <EditorTopBar
        canUndo={editor.canUndo}
        canRedo={editor.canRedo}
        canSave={editor.hasChanges}
        onCancel={onCancel}
        onUndo={editor.undo}
        onRedo={editor.redo}
        onSave={save.startSave}
      />
      <View style={[styles.body, hasSidePanel && styles.bodyWithSidePanel]}>
        <EditorStage
          session={session}
          editor={editor}
          brush={brush}
          isDrawing={toolId === "draw"}
        />
        <ToolPanel
          session={session}
          editor={editor}
          toolId={toolId}
          brush={brush}
          onToolChange={selectTool}
          onBrushChange={setBrush}
        />
      </View>
    </Screen>
  );
}
