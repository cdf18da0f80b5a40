import { useState } from "react";
import {
  useMediaStore,
  useServices,
  useSettingsStore,
  useSpaceStore,
  useUsageStore,
} from "../../context/AppContext";
import { logError } from "../../utils/logError";
import { useKeepAwake } from "../useKeepAwake";
import { useSound } from "../useSound";
import { useCountdown } from "./useCountdown";
import { useVideoRecording } from "./useVideoRecording";

const USAGE_KEYS = { photo: "photo_taken", video: "video_recorded" };

/**
 * Takes a shutter press through the countdown and the capture to a stored item, then calls
 * `onStored(item)`. Only the capture holds `cameraLock`, so storing never delays the next press.
 */
export function useCapture({ previewRef, cameraLock, config, isAllowed, onStored }) {
  const { haptics } = useServices();
  const addItem = useMediaStore((state) => state.addItem);
  const timerSec = useSettingsStore((state) => state.settings.timerSec);
  const checkLowSpace = useSpaceStore((state) => state.checkLowSpace);
  const countEvent = useUsageStore((state) => state.countEvent);
  const playSound = useSound();
  const [flashCount, setFlashCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const canCapture = isAllowed && !hasFailed;
  const { isRecording, recordVideo, stopRecording } = useVideoRecording({
    previewRef,
    isAllowed: canCapture,
  });
  const { mode, isMuted, deviceRotation, isPortraitLocked } = config;

  async function capturePhoto() {
    setFlashCount((count) => count + 1);
    playSound("capture");
    const file = await previewRef.current.takePhoto({ deviceRotation, isPortraitLocked });
    return { kind: "photo", file };
  }

  async function captureVideo() {
    const recording = await recordVideo({ deviceRotation, isPortraitLocked });
    return { kind: "video", isMuted, ...recording };
  }

  function handleStored(item) {
    haptics.playSuccess();
    countEvent(USAGE_KEYS[item.kind]);
    onStored(item);
  }

  function handleFailure(error) {
    logError(error);
    haptics.playWarning();
    setHasFailed(true);
  }

  function startCapture() {
    if (cameraLock.isLocked()) return;
    cameraLock
      .runExclusive(mode === "photo" ? capturePhoto : captureVideo)
      .then(addItem)
      .then(handleStored, handleFailure)
      .then(checkLowSpace);
  }

  const { countdown, startCountdown, cancelCountdown } = useCountdown({
    isAllowed: canCapture,
    onFinish: startCapture,
  });
  const isBusy = isRecording || countdown !== null;
  useKeepAwake("capture", isBusy);

  function pressShutter() {
    if (isRecording) stopRecording();
    else if (countdown) cancelCountdown();
    else if (timerSec > 0) startCountdown(timerSec);
    else startCapture();
  }

  return {
    countdown,
    isRecording,
    isBusy,
    flashCount,
    hasFailed,
    pressShutter,
    dismissFailure: () => setHasFailed(false),
  };
}
