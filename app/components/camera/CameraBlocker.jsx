import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMediaStore, useServices } from "../../context/AppContext";
import { useNotice } from "../../hooks/useNotice";
import { selectNewestItem } from "../../stores/mediaSelectors";
import { IconButton } from "../common/IconButton";
import { LowSpaceMessage } from "../common/LowSpaceMessage";
import { MascotMessage } from "../common/MascotMessage";
import { StepList } from "../common/StepList";
import { styles } from "./CameraBlocker.styles";
import { ToolbarFrame } from "./ToolbarFrame";
import { TurnOverlay } from "./TurnOverlay";

function BlockerMessage({ blocker, onRequestPermission, onRestartCamera, onOpenScreen }) {
  const { t } = useTranslation();
  const { platform } = useServices().system;

  switch (blocker) {
    case "permissionUndetermined":
      return (
        <MascotMessage
          title={t("camera.permission.title")}
          message={t("camera.permission.message")}
          spokenText={t("camera.permission.spoken")}
          action={{
            icon: "hand-left",
            label: t("camera.permission.action"),
            onPress: onRequestPermission,
          }}
        />
      );
    case "permissionDenied":
      return (
        <MascotMessage
          isCompact
          pose="inactive"
          title={t("camera.permissionDenied.title")}
          message={t("camera.permissionDenied.message")}
          spokenText={t("camera.permission.spoken")}
          action={{
            icon: "settings",
            label: t("common.openSettings"),
            onPress: () => onOpenScreen("SettingsGate"),
          }}
        >
          <View style={styles.steps}>
            <StepList
              steps={t(`camera.permissionDenied.steps.${platform}`, { returnObjects: true })}
            />
          </View>
        </MascotMessage>
      );
    case "lowSpace":
      return <LowSpaceMessage onOpenScreen={onOpenScreen} />;
    case "cameraFailed":
      return (
        <MascotMessage
          pose="error"
          title={t("camera.failed.title")}
          action={{ icon: "refresh", label: t("common.tryAgain"), onPress: onRestartCamera }}
        />
      );
    case "turnEnded":
      return <TurnOverlay onOpenGallery={() => onOpenScreen("Gallery")} />;
  }
}

/** Replaces the camera controls while capture is blocked. The gear and the gallery stay reachable. */
export function CameraBlocker({ blocker, onOpenScreen, ...handlers }) {
  const { t } = useTranslation();
  const { notice, showNotice } = useNotice();
  const hasItems = useMediaStore((state) => selectNewestItem(state) !== null);
  // The turn overlay has its own gallery button, in its usual position.
  const hasGalleryButton = blocker !== "turnEnded" && (hasItems || blocker === "lowSpace");

  return (
    <>
      <View style={styles.toolbar}>
        <ToolbarFrame notice={notice} onShowNotice={showNotice} onOpenScreen={onOpenScreen}>
          {hasGalleryButton && (
            <IconButton
              icon="images"
              label={t("camera.gallery")}
              onPress={() => onOpenScreen("Gallery")}
            />
          )}
        </ToolbarFrame>
      </View>
      <BlockerMessage blocker={blocker} onOpenScreen={onOpenScreen} {...handlers} />
    </>
  );
}
