import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useEditorLayout } from "../../hooks/editor/useEditorLayout";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { IconButton } from "../common/IconButton";
import { Picture } from "../common/Picture";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { BRUSH_COLORS, BRUSH_WIDTHS } from "./brushOptions";
import { styles } from "./DrawTray.styles";

const SIDE_PANEL_CONTROL_SIZE = 100;
// A brush's dot is as wide as its stroke on a photo of this many control widths.
const PHOTO_TO_CONTROL_RATIO = 8;

export function DrawTray({ brush, canClear, onBrushChange, onClear }) {
  const { t } = useTranslation();
  const { controlSize } = useScreenLayout();
  const { hasSidePanel } = useEditorLayout();
  const size = hasSidePanel ? SIDE_PANEL_CONTROL_SIZE : controlSize;

  return (
    <View style={[styles.tray, hasSidePanel && styles.sideTray]}>
      <View role="radiogroup" style={[styles.row, hasSidePanel && styles.sideColors]}>
        {Object.entries(BRUSH_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            label={t(`editor.brushColors.${name}`)}
            aria-checked={color === brush.color}
            onPress={() => onBrushChange({ ...brush, color })}
            style={[
              styles.colorRing,
              { width: size },
              color === brush.color && styles.selectedRing,
            ]}
          >
            <View style={[styles.circle, { backgroundColor: color }]} />
          </Touchable>
        ))}
      </View>
      <View style={hasSidePanel ? styles.sideActions : styles.row}>
        <View role="radiogroup" style={[styles.row, styles.widths]}>
          {Object.entries(BRUSH_WIDTHS).map(([name, width]) => (
            <IconButton
              key={name}
              role="radio"
              label={t(`editor.brushWidths.${name}`)}
              aria-checked={width === brush.width}
              tone={width === brush.width ? "active" : "surface"}
              size={size}
              onPress={() => onBrushChange({ ...brush, width })}
            >
              <View
                style={[
                  styles.circle,
                  { width: width * size * PHOTO_TO_CONTROL_RATIO, backgroundColor: brush.color },
                ]}
              />
            </IconButton>
          ))}
        </View>
        <IconButton
          label={t("editor.clear")}
          disabled={!canClear}
          onPress={onClear}
          style={styles.clearButton}
        >
          <Picture name="sponge" size={32} />
          <Text variant="subheading">{t("editor.clear")}</Text>
        </IconButton>
      </View>
    </View>
  );
}
