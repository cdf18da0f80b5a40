import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { getPreviewSize } from "../../utils/previewSize";
import { useAudioSessionLock } from "../audioSession";
import { capturePhoto, startRecording } from "./capture";
import { styles } from "./DeviceCamera.styles";
import { rotatePhoto, rotateVideo } from "./rotateCapture";
import { useNormalizedZoom } from "./useNormalizedZoom";
import { useRotationCorrection } from "./useRotationCorrection";
import { useStartupTimeout } from "./useStartupTimeout";

// At 720p this gives about 31 MB a minute.
const VIDEO_BITS_PER_SEC = 4_000_000;

export function DeviceCamera({ ref, facing, mode, zoomFactor, isMuted, onReady, onError }) {
  const cameraViewRef = useRef(null);
  const recordingRef = useRef(null);
  const [containerSize, setContainerSize] = useState(null);
  const [hasStartupEnded, setHasStartupEnded] = useState(false);
  const zoom = useNormalizedZoom({ zoomFactor, facing, mode });
  const { getCorrectionDegrees, handleOrientationChange } = useRotationCorrection({ facing, mode });
  useStartupTimeout({ hasStartupEnded, onError });

  // An attached microphone suppresses haptics on iOS, so photo mode detaches it.
  const isMicrophoneAttached = mode === "video" && !isMuted;
  useAudioSessionLock(isMicrophoneAttached);

  async function takePhoto(orientation) {
    const [photo, degrees] = await Promise.all([
      capturePhoto(cameraViewRef.current),
      getCorrectionDegrees(orientation),
    ]);
    return rotatePhoto(photo, degrees);
  }

  async function recordVideo({ maxDurationSec, ...orientation }) {
    recordingRef.current = startRecording(cameraViewRef.current, maxDurationSec);
    const [video, degrees] = await Promise.all([
      recordingRef.current.result,
      getCorrectionDegrees(orientation),
    ]);
    return rotateVideo(video, degrees);
  }

  function stopRecording() {
    recordingRef.current?.stop();
  }

  useImperativeHandle(ref, () => ({ takePhoto, recordVideo, stopRecording }));

  function handleReady() {
    setHasStartupEnded(true);
    onReady();
  }

  function handleMountError({ message }) {
    setHasStartupEnded(true);
    onError(new Error(`DeviceCamera: ${message}`));
  }

  return (
    <View style={styles.container} onLayout={(event) => setContainerSize(event.nativeEvent.layout)}>
      <CameraView
        ref={cameraViewRef}
        // iOS crops a photo to this view's aspect ratio, so the view overflows its container.
        style={containerSize ? getPreviewSize(containerSize, mode) : StyleSheet.absoluteFill}
        facing={facing}
        mirror={facing === "front"}
        mode={mode === "video" ? "video" : "picture"}
        mute={!isMicrophoneAttached}
        zoom={zoom}
        animateShutter={false}
        videoQuality="720p"
        videoBitrate={VIDEO_BITS_PER_SEC}
        responsiveOrientationWhenOrientationLocked
        onResponsiveOrientationChanged={handleOrientationChange}
        onCameraReady={handleReady}
        onMountError={handleMountError}
      />
    </View>
  );
}
