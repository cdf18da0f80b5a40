import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useServices } from "../../context/AppContext";
import { usePinchZoom } from "../../hooks/camera/usePinchZoom";
import { colors, withOpacity } from "../../theme";
import { LoadingIndicator } from "../common/LoadingIndicator";
import { ShutterFlash } from "./ShutterFlash";
import { styles } from "./Viewfinder.styles";

// Darkens the top and bottom, so that the controls stand out from a bright scene.
const SCRIM_COLORS = [0.5, 0, 0, 0.75].map((opacity) => withOpacity(colors.background, opacity));
const SCRIM_LOCATIONS = [0, 0.2, 0.62, 1];

/** The full-screen preview, with pinch to zoom. It flashes each time `flashCount` increases. */
export function Viewfinder({ previewRef, session, config, flashCount }) {
  const { t } = useTranslation();
  const { Preview } = useServices().camera;
  const pinchGesture = usePinchZoom(config.zoomFactor, config.setZoomFactor);

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} style={styles.layer}>
        {session.isPreviewMounted && (
          <Preview
            ref={previewRef}
            facing={config.facing}
            mode={config.mode}
            zoomFactor={config.zoomFactor}
            isMuted={config.isMuted}
            onReady={session.handleReady}
            onError={session.handleError}
          />
        )}
        <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={styles.layer} />
        {session.isPreviewMounted && session.status === "starting" && (
          <View style={[styles.layer, styles.starting]}>
            <LoadingIndicator text={t("camera.starting")} />
          </View>
        )}
        <ShutterFlash flashCount={flashCount} />
      </View>
    </GestureDetector>
  );
}
