import { useTranslation } from "react-i18next";
import { sizes } from "../../theme";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { ControlRow } from "./ControlRow";
import { FlyingThumbnail } from "./FlyingThumbnail";
import { GalleryButton } from "./GalleryButton";
import { ShutterButton } from "./ShutterButton";
import { UprightIcon } from "./UprightIcon";

function getShutterState(mode, { isRecording, countdown }) {
  if (isRecording) return "recording";
  return countdown ? "countdown" : mode;
}

export function ShutterRow({ config, capture, canCapture, celebration, onOpenGallery }) {
  const { t } = useTranslation();

  return (
    <ControlRow
      left={
        <>
          {!capture.isBusy && <GalleryButton onPress={onOpenGallery} />}
          {celebration && <FlyingThumbnail key={celebration.item.id} {...celebration} />}
        </>
      }
      center={
        <ShutterButton
          state={getShutterState(config.mode, capture)}
          disabled={!canCapture}
          onPress={capture.pressShutter}
        />
      }
      right={
        !capture.isBusy && (
          <IconButton
            label={t("camera.flip")}
            tone="overlay"
            size={sizes.largeControl}
            onPress={config.flipCamera}
          >
            <UprightIcon>
              <Icon name="camera-reverse" size={36} />
            </UprightIcon>
          </IconButton>
        )
      }
    />
  );
}
