import { useState } from "react";
import { logError } from "../../utils/logError";

/**
 * Holds the playback state of the video `itemId`, which starts playing when it is shown. `player`
 * is for a MediaPager, and does not change with `progress`.
 */
export function useVideoPlayback(itemId) {
  const [status, setStatus] = useState("playing");
  const [progress, setProgress] = useState(0);
  const [previousItemId, setPreviousItemId] = useState(itemId);
  if (itemId !== previousItemId) {
    setPreviousItemId(itemId);
    setStatus("playing");
    setProgress(0);
  }

  const player = {
    isPlaying: status === "playing",
    hasFailed: status === "failed",
    onProgress: ({ currentSec, durationSec }) => setProgress(currentSec / durationSec),
    onEnd: () => {
      setStatus("paused");
      setProgress(1);
    },
    onError: (error) => {
      logError(error);
      setStatus("failed");
    },
  };

  return {
    player,
    progress,
    togglePlayback: () => setStatus(status === "playing" ? "paused" : "playing"),
  };
}
