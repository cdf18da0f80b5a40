import { View } from "react-native";
import { Confetti } from "../common/Confetti";
import { styles } from "./CameraControls.styles";
import { CameraToolbar } from "./CameraToolbar";
import { CountdownDial } from "./CountdownDial";
import { ModeRow } from "./ModeRow";
import { RecordingTime } from "./RecordingTime";
import { ShutterRow } from "./ShutterRow";
import { TurnRing } from "./TurnRing";
import { IconRotationContext } from "./UprightIcon";

/** Everything over the preview. A countdown or a recording leaves only the controls that it uses. */
export function CameraControls({ config, capture, canCapture, celebration, banner, onOpenScreen }) {
  return (
    <IconRotationContext value={config.isPortraitLocked ? 0 : config.deviceRotation}>
      {celebration && (
        <Confetti key={celebration.item.id} isRepeatCapture={celebration.isRepeatCapture} />
      )}
      <View style={styles.top}>
        {capture.isRecording && <RecordingTime />}
        {capture.isRecording && (
          <View style={styles.turnRing}>
            <TurnRing />
          </View>
        )}
        {capture.countdown && <CountdownDial {...capture.countdown} />}
        {!capture.isBusy && <CameraToolbar onOpenScreen={onOpenScreen} />}
        <View style={capture.isBusy && styles.hidden}>{banner}</View>
      </View>
      <View style={styles.bottom}>
        {!capture.countdown && <ModeRow config={config} isRecording={capture.isRecording} />}
        <ShutterRow
          config={config}
          capture={capture}
          canCapture={canCapture}
          celebration={celebration}
          onOpenGallery={() => onOpenScreen("Gallery")}
        />
      </View>
    </IconRotationContext>
  );
}
