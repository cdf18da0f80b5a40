import { useTranslation } from "react-i18next";
import { useEditorLayout } from "../../hooks/editor/useEditorLayout";
import { STICKER_IDS } from "../../rendering/stickerCatalog";
import { spacing } from "../../theme";
import { Sticker } from "../common/Picture";
import { Touchable } from "../common/Touchable";
import { TrayList } from "./TrayList";

export function StickerTray({ onSelect }) {
  const { t } = useTranslation();
  const { cellSize } = useEditorLayout();

  return (
    <TrayList
      items={STICKER_IDS}
      itemWidth={cellSize}
      rowCount={2}
      renderItem={(stickerId) => (
        <Touchable
          key={stickerId}
          label={t(`artwork.stickers.${stickerId}`)}
          pressedScale={0.8}
          onPress={() => onSelect(stickerId)}
          style={{ padding: spacing.xs }}
        >
          <Sticker stickerId={stickerId} size={cellSize - 2 * spacing.xs} />
        </Touchable>
      )}
    />
  );
}
