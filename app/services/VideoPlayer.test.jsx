import { render, screen } from "@testing-library/react-native";
import { useVideoPlayer } from "expo-video";
import { setNativeAppState } from "../../test/fakes/native/environment";
import { createNativePlayer } from "../../test/fakes/native/videoPlayer";
import { VideoPlayer } from "./VideoPlayer";

jest.mock("expo-audio", () => ({}));
jest.mock("expo-video", () => ({ useVideoPlayer: jest.fn(), VideoView: "VideoView" }));

const callbacks = { onProgress: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };

let player;

beforeEach(() => {
  jest.clearAllMocks();
  setNativeAppState("active");
  player = createNativePlayer();
  player.duration = 5;
  useVideoPlayer.mockImplementation((_uri, configurePlayer) => {
    configurePlayer(player);
    return player;
  });
});

function createPlayerElement({ isPlaying = true } = {}) {
  return <VideoPlayer uri="file:///media/1.mov" isPlaying={isPlaying} {...callbacks} />;
}

describe("VideoPlayer", () => {
  test("turns off controls, fullscreen, Live Text and AirPlay", () => {
    render(createPlayerElement());

    expect(player.allowsExternalPlayback).toBe(false);
    expect(screen.root.findByType("VideoView").props).toMatchObject({
      nativeControls: false,
      fullscreenOptions: { enable: false },
      allowsVideoFrameAnalysis: false,
    });
  });

  test("renders a texture view that takes no touches", () => {
    render(createPlayerElement());

    expect(screen.root).toHaveStyle({ pointerEvents: "none" });
    expect(screen.root.findByType("VideoView").props.surfaceType).toBe("textureView");
  });

  test("does not play while isPlaying is false", () => {
    render(createPlayerElement({ isPlaying: false }));

    expect(player.play).not.toHaveBeenCalled();
  });

  test("pauses when isPlaying becomes false", () => {
    render(createPlayerElement());

    screen.rerender(createPlayerElement({ isPlaying: false }));

    expect(player.pause).toHaveBeenCalledTimes(1);
  });

  test("resumes on return to the foreground", () => {
    render(createPlayerElement());

    setNativeAppState("background");
    setNativeAppState("active");

    expect(player.play).toHaveBeenCalledTimes(2);
  });

  test("calls onEnd at the end", () => {
    render(createPlayerElement());

    player.emit("playToEnd");

    expect(callbacks.onEnd).toHaveBeenCalledTimes(1);
  });

  test("replays from the start after the end", () => {
    render(createPlayerElement());
    player.emit("playToEnd");

    screen.rerender(createPlayerElement({ isPlaying: false }));
    screen.rerender(createPlayerElement());

    expect(player.replay).toHaveBeenCalledTimes(1);
  });

  test("calls onProgress only when the time has changed", () => {
    render(createPlayerElement());

    player.emit("timeUpdate", { currentTime: 1 });
    player.emit("timeUpdate", { currentTime: 1 });

    expect(callbacks.onProgress.mock.calls).toEqual([[{ currentSec: 1, durationSec: 5 }]]);
  });

  test("calls onError for the error status", () => {
    render(createPlayerElement());

    player.emit("statusChange", { status: "error", error: { message: "Missing file" } });

    expect(callbacks.onError).toHaveBeenCalledWith(expect.any(Error));
  });

  test("calls onError when loading failed before mount", () => {
    player.status = "error";

    render(createPlayerElement());

    expect(callbacks.onError).toHaveBeenCalledTimes(1);
  });

  test("does not call the released player on unmount", () => {
    render(createPlayerElement());

    screen.unmount();

    expect(player.pause).not.toHaveBeenCalled();
  });
});
