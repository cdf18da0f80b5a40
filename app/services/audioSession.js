import { setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

// Module state, because the process has one audio session.
let isMicrophoneAttached = false;

export function setMicrophoneAttached(isAttached) {
  isMicrophoneAttached = isAttached;
}

/**
 * Makes the next sound obey the silent switch. Call it before every sound: on iOS, the video
 * player and the camera each replace the session's category with one that ignores the switch.
 */
export async function configureAudioSession() {
  // The iOS category that obeys the switch has no input, so it would cut off the microphone.
  if (Platform.OS === "ios" && isMicrophoneAttached) return;

  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: "mixWithOthers" });
}
