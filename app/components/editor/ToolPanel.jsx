import { View } from "react-native";
import Animated from "react-native-reanimated";
import { useEditorLayout } from "../../hooks/editor/useEditorLayout";
import { useTrayThumbnails } from "../../hooks/editor/useTrayThumbnails";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { FILTER_IDS } from "../../rendering/filterCatalog";
import { FRAME_IDS } from "../../rendering/frameCatalog";
import { fadeIn } from "../common/animations";
import { DrawTray } from "./DrawTray";
import { PresetTray } from "./PresetTray";
import { StickerTray } from "./StickerTray";
import { styles } from "./ToolPanel.styles";
import { ToolTabs } from "./ToolTabs";

/** The tray of the tool `toolId`, above the tabs that change the tool. */
export function ToolPanel({ session, editor, toolId, brush, onToolChange, onBrushChange }) {
  const { insets } = useScreenLayout();
  const { trayHeight, hasSidePanel } = useEditorLayout();
  const { filterUris, frameUris } = useTrayThumbnails(session);
  const { recipe } = editor;
  const bottomPanelStyle = [styles.bottomPanel, { paddingBottom: insets.bottom }];

  return (
    <View style={[styles.panel, hasSidePanel ? styles.sidePanel : bottomPanelStyle]}>
      <Animated.View
        key={toolId}
        style={[hasSidePanel ? styles.sideTray : { height: trayHeight }, fadeIn]}
      >
        {toolId === "filters" && (
          <PresetTray
            catalogName="filters"
            presetIds={FILTER_IDS}
            thumbnailUris={filterUris}
            selectedId={recipe.filterId}
            onSelect={editor.setFilter}
          />
        )}
        {toolId === "stickers" && <StickerTray onSelect={editor.addSticker} />}
        {toolId === "draw" && (
          <DrawTray
            brush={brush}
            canClear={recipe.strokes.length > 0}
            onBrushChange={onBrushChange}
            onClear={editor.clearStrokes}
          />
        )}
        {toolId === "frames" && (
          <PresetTray
            catalogName="frames"
            presetIds={FRAME_IDS}
            thumbnailUris={frameUris}
            selectedId={recipe.frameId}
            onSelect={editor.setFrame}
          />
        )}
      </Animated.View>
      <ToolTabs selectedToolId={toolId} onSelect={onToolChange} />
    </View>
  );
}
