import { createElement, useEffect, useId } from "react";
import { createJpegBytes, readVideoDurationSec } from "./sampleMedia";

const VIDEO_SIZE = { sourceWidthPx: 720, sourceHeightPx: 1280 };

/** The Player emits nothing by itself, so a video stalls until a test calls an `emit` control. */
export function createFakeVideos(files) {
  const propsByPlayerId = new Map();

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
    createPoster: jest.fn(async (uri) => {
      const durationSec = readVideoDurationSec(await files.readBytes(uri));
      const poster = await files.writeTemporaryFile(createJpegBytes(), "jpg");
      return { ...poster, ...VIDEO_SIZE, durationSec };
    }),
    Player,

    getPlayerProps,
    /** Returns how many Players are mounted now. */
    getPlayerCount: () => propsByPlayerId.size,
    emitProgress: (progress) => getPlayingProps().onProgress?.(progress),
    emitEnd: () => getPlayingProps().onEnd?.(),
    emitError: (error = new Error("Playback failed")) => getPlayerProps().onError?.(error),
  };
}
