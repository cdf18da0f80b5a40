import { useEffect, useState } from "react";
import { useServices } from "../../context/AppContext";
import { useTimeout } from "../useTimeout";

export const MAX_VIDEO_DURATION_SEC = 60;

// A stop within the first second loses the video. The excess covers the recorder's start-up.
const MIN_RECORDING_MS = 1400;

/** Records through `previewRef`. A recording stops, and is kept, when `isAllowed` becomes false. */
export function useVideoRecording({ previewRef, isAllowed }) {
  const { audio, speech, system } = useServices();
  const [isRecording, setIsRecording] = useState(false);
  const [isStopRequested, setIsStopRequested] = useState(false);
  const [hasMinDuration, setHasMinDuration] = useState(false);
  const shouldStop = isRecording && hasMinDuration && (isStopRequested || !isAllowed);

  useTimeout(() => setHasMinDuration(true), isRecording ? MIN_RECORDING_MS : null);

  useEffect(() => {
    if (shouldStop) previewRef.current?.stopRecording();
  }, [previewRef, shouldStop]);

  useEffect(() => {
    if (!isRecording) return;
    // This stop cannot wait for the minimum duration: Android suspends timers in the background.
    return system.subscribeToAppState((appState) => {
      if (appState !== "active") previewRef.current?.stopRecording();
    });
  }, [system, previewRef, isRecording]);

  /** Resolves with `{ file, durationSec }` when the recording ends. */
  async function recordVideo(orientation) {
    audio.stopSounds();
    speech.stop();
    setIsStopRequested(false);
    setHasMinDuration(false);
    setIsRecording(true);

    const startedAtMs = performance.now();
    const file = await previewRef.current
      .recordVideo({ ...orientation, maxDurationSec: MAX_VIDEO_DURATION_SEC })
      .finally(() => setIsRecording(false));
    const elapsedSec = (performance.now() - startedAtMs) / 1000;
    return { file, durationSec: Math.min(elapsedSec, MAX_VIDEO_DURATION_SEC) };
  }

  return { isRecording, recordVideo, stopRecording: () => setIsStopRequested(true) };
}
