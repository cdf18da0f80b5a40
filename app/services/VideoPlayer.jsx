import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useEffectEvent, useRef } from "react";
import { View } from "react-native";
import { useIsNativeAppActive } from "./appState";
import { useAudioSessionLock } from "./audioSession";
import { styles } from "./VideoPlayer.styles";

const PROGRESS_INTERVAL_SEC = 0.25;

function configurePlayer(player) {
  player.allowsExternalPlayback = false;
  player.timeUpdateEventInterval = PROGRESS_INTERVAL_SEC;
}

export function VideoPlayer({ uri, isPlaying, onProgress, onEnd, onError, style }) {
  const player = useVideoPlayer(uri, configurePlayer);
  const hasEndedRef = useRef(false);
  const reportedSecRef = useRef(0);

  function reportError(cause) {
    onError?.(new Error(`VideoPlayer: cannot play ${uri}`, { cause }));
  }

  useEventListener(player, "timeUpdate", ({ currentTime }) => {
    // Android also emits this event while playback is paused or stalled.
    if (currentTime === reportedSecRef.current) return;
    reportedSecRef.current = currentTime;
    if (player.duration > 0)
      onProgress?.({ currentSec: currentTime, durationSec: player.duration });
  });

  useEventListener(player, "playToEnd", () => {
    hasEndedRef.current = true;
    onEnd?.();
  });

  useEventListener(player, "statusChange", ({ status, error }) => {
    if (status === "error") reportError(error);
  });

  // Loading starts during render, so it can fail before the listener above is attached.
  const reportEarlyError = useEffectEvent(() => reportError());
  useEffect(() => {
    if (player.status === "error") reportEarlyError();
  }, [player]);

  // The library pauses in the background and does not resume by itself.
  const shouldPlay = useIsNativeAppActive() && isPlaying;
  useAudioSessionLock(shouldPlay);
  useEffect(() => {
    if (!shouldPlay) {
      player.pause();
    } else if (hasEndedRef.current) {
      hasEndedRef.current = false;
      player.replay();
    } else {
      player.play();
    }
  }, [player, shouldPlay]);

  return (
    <View style={[styles.container, style]}>
      <VideoView
        player={player}
        style={styles.video}
        contentFit="contain"
        nativeControls={false}
        fullscreenOptions={{ enable: false }}
        allowsVideoFrameAnalysis={false}
        // A SurfaceView ignores the transforms and opacity of a pager or a cross-fade.
        surfaceType="textureView"
      />
    </View>
  );
}
