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
const STICKER_HEIGHT_FRACTION = 0.1;

export function TurnOverlay({ onOpenGallery }) {
  const { t } = useTranslation();
  const startTurn = useTurnStore((turn) => turn.startTurn);
  const stickerSize = useScreenLayout().height * STICKER_HEIGHT_FRACTION;
  const [isInputEnabled, setIsInputEnabled] = useState(false);
  useTimeout(() => setIsInputEnabled(true), INPUT_DELAY_MS);

  return (
    <>
      <MascotMessage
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
            <Sticker stickerId="fox" size={stickerSize} style={styles.leftSticker} />
            <Sticker stickerId="frog" size={stickerSize} style={styles.rightSticker} />
          </>
        }
      />
      <View style={styles.shutterArea}>
        <ControlRow left={<GalleryButton onPress={onOpenGallery} />} />
      </View>
    </>
  );
}
