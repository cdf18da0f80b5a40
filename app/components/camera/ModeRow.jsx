import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { colors } from "../../theme";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { ControlRow } from "./ControlRow";
import { styles } from "./ModeRow.styles";
import { UprightIcon } from "./UprightIcon";

const MODE_ICONS = { photo: "camera", video: "videocam" };

function ModeToggle({ selectedMode, onChange }) {
  const { t } = useTranslation();
  const { isNarrow } = useScreenLayout();

  return (
    <View role="radiogroup" style={styles.toggle}>
      {Object.entries(MODE_ICONS).map(([mode, icon]) => {
        const isSelected = mode === selectedMode;
        return (
          <Touchable
            key={mode}
            role="radio"
            label={t(`camera.mode.${mode}`)}
            aria-checked={isSelected}
            style={[styles.mode, isNarrow && styles.narrowMode, isSelected && styles.selectedMode]}
            onPress={() => onChange(mode)}
          >
            <UprightIcon>
              <Icon name={icon} size={30} color={isSelected ? colors.onAccent : colors.text} />
            </UprightIcon>
          </Touchable>
        );
      })}
    </View>
  );
}

function ZoomChip({ zoomFactor, onChange }) {
  const { t } = useTranslation();
  const isZoomed = zoomFactor > 1;

  return (
    <IconButton
      label={t("camera.zoom", { factor: zoomFactor })}
      tone={isZoomed ? "active" : "overlay"}
      style={styles.zoomChip}
      onPress={() => onChange(isZoomed ? 1 : 2)}
    >
      <UprightIcon>
        <Text
          variant="subheading"
          allowFontScaling={false}
          color={isZoomed ? colors.accent : colors.text}
        >
          {zoomFactor}×
        </Text>
      </UprightIcon>
    </IconButton>
  );
}

function MutedBadge() {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t("camera.muted")} style={styles.mutedBadge}>
      <UprightIcon>
        <Icon name="mic-off" color={colors.dangerLight} />
      </UprightIcon>
    </View>
  );
}

/** The row above the shutter: the muted badge, the photo/video toggle and the zoom chip. */
export function ModeRow({ config, isRecording }) {
  return (
    <ControlRow
      left={config.mode === "video" && config.isMuted && <MutedBadge />}
      center={
        !isRecording && <ModeToggle selectedMode={config.mode} onChange={config.changeMode} />
      }
      right={<ZoomChip zoomFactor={config.zoomFactor} onChange={config.setZoomFactor} />}
    />
  );
}
