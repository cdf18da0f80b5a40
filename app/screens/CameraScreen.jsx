import { useRef } from "react";
import { CameraBlocker } from "../components/camera/CameraBlocker";
import { CameraControls } from "../components/camera/CameraControls";
import { CaptureFailedSheet } from "../components/camera/CaptureFailedSheet";
import { Viewfinder } from "../components/camera/Viewfinder";
import { NightSky } from "../components/common/NightSky";
import { Screen } from "../components/common/Screen";
import { HuntBanner } from "../components/hunt/HuntBanner";
import { useCameraBlocker } from "../hooks/camera/useCameraBlocker";
import { useCameraConfig } from "../hooks/camera/useCameraConfig";
import { useCameraLock } from "../hooks/camera/useCameraLock";
import { useCameraPermissions } from "../hooks/camera/useCameraPermissions";
import { useCameraSession } from "../hooks/camera/useCameraSession";
import { useCapture } from "../hooks/camera/useCapture";
import { useCelebration } from "../hooks/camera/useCelebration";
import { useHuntSubmission } from "../hooks/hunt/useHuntSubmission";
import { useIsScreenActive } from "../hooks/useIsScreenActive";

export function CameraScreen({ navigation }) {
  const previewRef = useRef(null);
  const cameraLock = useCameraLock();
  const permissions = useCameraPermissions();
  const session = useCameraSession(permissions.cameraStatus === "granted");
  const config = useCameraConfig({ cameraLock, permissions });
  const blocker = useCameraBlocker({
    permissionStatus: permissions.cameraStatus,
    sessionStatus: session.status,
  });
  const { celebration, celebrateItem } = useCelebration();
  const submitToHunt = useHuntSubmission();
  const isScreenActive = useIsScreenActive();
  const canCapture = isScreenActive && session.status === "ready" && !blocker;

  function handleStored(item) {
    celebrateItem(item);
    submitToHunt(item);
  }

  const capture = useCapture({
    previewRef,
    cameraLock,
    config,
    isAllowed: canCapture,
    onStored: handleStored,
  });

  function openScreen(routeName, params) {
    cameraLock.runExclusive(() => navigation.navigate(routeName, params));
  }

  return (
    <Screen
      background={
        <>
          <Viewfinder
            previewRef={previewRef}
            session={session}
            config={config}
            flashCount={capture.flashCount}
          />
          {blocker && <NightSky />}
        </>
      }
      overlay={
        isScreenActive &&
        capture.hasFailed && <CaptureFailedSheet onDismiss={capture.dismissFailure} />
      }
    >
      {blocker ? (
        <CameraBlocker
          blocker={blocker}
          onRequestPermission={permissions.requestCamera}
          onRestartCamera={session.restartSession}
          onOpenScreen={openScreen}
        />
      ) : (
        <CameraControls
          config={config}
          capture={capture}
          canCapture={canCapture}
          celebration={celebration}
          banner={<HuntBanner onOpenScreen={openScreen} />}
          onOpenScreen={openScreen}
        />
      )}
    </Screen>
  );
}
