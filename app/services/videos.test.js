import { createVideoPlayer } from "expo-video";
import { createNativePlayer } from "../../test/fakes/native/videoPlayer";
import { images } from "./images";
import { videos } from "./videos";

jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn() }));
jest.mock("./images", () => ({ images: { createResizedCopy: jest.fn() } }));
jest.mock("./VideoPlayer", () => ({}));

const POSTER = {
  uri: "file:///cache/2.jpg",
  extension: "jpg",
  sourceWidthPx: 720,
  sourceHeightPx: 1280,
};

let player;
let frame;

beforeEach(() => {
  jest.useFakeTimers();
  frame = { release: jest.fn() };
  player = createNativePlayer();
  player.generateThumbnailsAsync.mockImplementation(async () => (player.duration ? [frame] : []));
  createVideoPlayer.mockReturnValue(player);
  images.createResizedCopy.mockResolvedValue(POSTER);
});
afterEach(() => jest.useRealTimers());

function createPoster() {
  return videos.createPoster("file:///documents/media/1.mov", { maxEdgePx: 400 });
}

describe("videos.createPoster", () => {
  test.each(["sourceLoad", "statusChange"])("resizes a frame after %s", async (eventName) => {
    const poster = createPoster();

    player.duration = 5;
    player.emit(eventName);

    expect(await poster).toEqual({ ...POSTER, durationSec: 5 });
    expect(images.createResizedCopy).toHaveBeenLastCalledWith(frame, { maxEdgePx: 400 });
  });

  test.each([
    [5, 0.5],
    [0.4, 0.2],
  ])("takes the frame of a %d s video at %d s", async (durationSec, timeSec) => {
    player.duration = durationSec;

    await createPoster();

    expect(player.generateThumbnailsAsync.mock.calls).toEqual([[[timeSec]]]);
  });

  test("releases the player, its listeners and the frame", async () => {
    player.duration = 5;

    await createPoster();

    expect(player.release).toHaveBeenCalledTimes(1);
    expect(player.getListenerCount()).toBe(0);
    expect(frame.release).toHaveBeenCalledTimes(1);
  });

  test("neither plays nor mutes the player", async () => {
    player.duration = 5;

    await createPoster();

    expect(player.play).not.toHaveBeenCalled();
    expect(player).not.toHaveProperty("muted");
  });

  test("rejects when the source fails to load", async () => {
    const poster = createPoster();

    player.status = "error";
    player.emit("sourceLoad");

    await expect(poster).rejects.toThrow("cannot load");
  });

  test("rejects and releases the player after 5 s without a duration", async () => {
    const poster = createPoster();

    jest.advanceTimersByTime(5000);

    await expect(poster).rejects.toThrow("did not load within 5000 ms");
    expect(player.release).toHaveBeenCalledTimes(1);
  });
});
