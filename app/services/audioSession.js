import { setAudioModeAsync } from "expo-audio";
import { useEffect } from "react";
import { Platform } from "react-native";

// Module state, because the process has one audio session.
let lockCount = 0;
let hasBeenConfigured = false;

/**
 * Keeps the iOS session's category as it is while `isLocked`. Changing it would cut off an attached
 * microphone, or mute a playing video.
 */
export function useAudioSessionLock(isLocked) {
  useEffect(() => (isLocked ? acquireLock() : undefined), [isLocked]);
}

function acquireLock() {
  lockCount += 1;
  return () => {
    lockCount -= 1;
  };
}

/**
 * Makes the next sound obey the silent switch. Call it before every sound: on iOS, the video
 * player and the camera each leave the session in a category that ignores the switch.
 */
export async function configureAudioSession() {
  if (Platform.OS === "ios" && lockCount > 0) return;
  // Android keeps the mode, and each call also resets the system's audio route.
  if (Platform.OS === "android" && hasBeenConfigured) return;

  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: "mixWithOthers" });
  hasBeenConfigured = true;
}
