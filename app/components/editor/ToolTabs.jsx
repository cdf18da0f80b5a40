import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useEditorLayout } from "../../hooks/editor/useEditorLayout";
import { colors } from "../../theme";
import { Picture } from "../common/Picture";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { styles } from "./ToolTabs.styles";

const TOOL_PICTURES = {
  filters: "rainbow",
  stickers: "unicorn",
  draw: "crayon",
  frames: "framed-picture",
};

export function ToolTabs({ selectedToolId, onSelect }) {
  const { t } = useTranslation();
  const { tabHeight } = useEditorLayout();

  return (
    <View role="tablist" style={styles.tabs}>
      {Object.entries(TOOL_PICTURES).map(([toolId, picture]) => {
        const isSelected = toolId === selectedToolId;
        const label = t(`editor.tools.${toolId}`);
        return (
          <Touchable
            key={toolId}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(toolId)}
            style={[styles.tab, { minHeight: tabHeight }, isSelected && styles.selectedTab]}
          >
            <Picture name={picture} size={tabHeight / 2} />
            <Text
              variant="label"
              color={isSelected ? colors.accent : colors.textMuted}
              numberOfLines={1}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
