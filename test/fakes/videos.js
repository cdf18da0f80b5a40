import { createElement, useEffect, useId } from "react";
import { createFakeOperations } from "./fakeOperations";
import { createSamplePhoto } from "./sampleMedia";

/** The Player emits nothing by itself, so a video stalls until a test calls an `emit` control. */
export function createFakeVideos(files) {
  const propsByPlayerId = new Map();

  function createPoster(uri) {
    const { byteCount, widthPx, heightPx, durationSec } = files.requireFile(uri);
    if (byteCount === 0 || durationSec === null) {
      throw new Error(`createPoster: cannot decode ${uri}`);
    }
    const poster = files.addTemporaryFile(createSamplePhoto());
    return { ...poster, sourceWidthPx: widthPx, sourceHeightPx: heightPx, durationSec };
  }

  function Player(props) {
    const playerId = useId();

    useEffect(() => {
      propsByPlayerId.set(playerId, props);
    });
    useEffect(() => () => propsByPlayerId.delete(playerId), [playerId]);

    return createElement("View", { testID: "video-player", style: props.style });
  }

  /** Returns the props of the most recently mounted Player, or null. */
  function getPlayerProps() {
    return [...propsByPlayerId.values()].at(-1) ?? null;
  }

  function getPlayingProps() {
    const props = getPlayerProps();
    if (!props?.isPlaying) throw new Error("Expected a mounted Player with isPlaying true");
    return props;
  }

  return {
    ...createFakeOperations({ createPoster }),
    Player,

    getPlayerProps,
    /** Returns how many Players are mounted now. */
    getPlayerCount: () => propsByPlayerId.size,
    emitProgress: (progress) => getPlayingProps().onProgress?.(progress),
    emitEnd: () => getPlayingProps().onEnd?.(),
    emitError: (error = new Error("Playback failed")) => getPlayerProps().onError?.(error),
  };
}
