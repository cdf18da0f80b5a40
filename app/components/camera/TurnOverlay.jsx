import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTurnStore } from "../../context/AppContext";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { useTimeout } from "../../hooks/useTimeout";
import { MascotMessage } from "../common/MascotMessage";
import { Sticker } from "../common/Picture";
import { ControlRow } from "./ControlRow";
import { GalleryButton } from "./GalleryButton";
import { styles } from "./TurnOverlay.styles";

// The child whose turn has ended may still be tapping.
const INPUT_DELAY_MS = 1000;

export function TurnOverlay({ onOpenGallery }) {
  const { t } = useTranslation();
  const startTurn = useTurnStore((turn) => turn.startTurn);
  const { isShort } = useScreenLayout();
  const [isInputEnabled, setIsInputEnabled] = useState(false);
  useTimeout(() => setIsInputEnabled(true), INPUT_DELAY_MS);

  return (
    <>
      <MascotMessage
        isCompact={isShort}
        title={t("camera.turn.title")}
        message={t("camera.turn.message")}
        action={{
          icon: "play",
          label: t("camera.turn.start"),
          disabled: !isInputEnabled,
          onPress: startTurn,
        }}
        decoration={
          <>
            <Sticker stickerId="fox" size="32%" style={styles.leftSticker} />
            <Sticker stickerId="frog" size="32%" style={styles.rightSticker} />
          </>
        }
      />
      <View style={styles.shutterArea}>
        <ControlRow left={<GalleryButton onPress={onOpenGallery} />} />
      </View>
    </>
  );
}
