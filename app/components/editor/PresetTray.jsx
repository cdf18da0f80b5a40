import { useTranslation } from "react-i18next";
import { useEditorLayout } from "../../hooks/editor/useEditorLayout";
import { PresetCard } from "./PresetCard";
import { TrayList } from "./TrayList";

/** Cards for None and for each of `presetIds`, from the catalog "filters" or "frames". */
export function PresetTray({ catalogName, presetIds, thumbnailUris, selectedId, onSelect }) {
  const { t } = useTranslation();
  const { cardSize } = useEditorLayout();
  const optionIds = [null, ...presetIds];

  return (
    <TrayList
      role="radiogroup"
      items={optionIds}
      itemWidth={cardSize}
      initialIndex={optionIds.indexOf(selectedId)}
      renderItem={(presetId) => (
        <PresetCard
          key={presetId ?? "none"}
          name={presetId ? t(`artwork.${catalogName}.${presetId}`) : t("editor.none")}
          thumbnailUri={thumbnailUris.get(presetId)}
          size={cardSize}
          isSelected={presetId === selectedId}
          onPress={() => onSelect(presetId)}
        />
      )}
    />
  );
}
