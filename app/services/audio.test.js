import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { flushPromises } from "../../test/fakes/native/environment";
import { logError } from "../utils/logError";
import { createAudioService } from "./audio";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let audio;
let player;

beforeEach(() => {
  jest.clearAllMocks();
  player = { currentTime: 0, play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
  audio = createAudioService();
});

async function playSound(name) {
  audio.playSound(name);
  await flushPromises();
}

describe("audio", () => {
  test.each(["capture", "countdown", "save", "star", "sticker"])(
    "plays %s and keeps the audio session active",
    async (name) => {
      await playSound(name);

      expect(createAudioPlayer.mock.calls).toEqual([
        [{ uri: expect.stringContaining(`${name}.wav`) }, { keepAudioSessionActive: true }],
      ]);
      expect(player.play).toHaveBeenCalledTimes(1);
    },
  );

  test("rewinds and reuses the player of a repeated sound", async () => {
    await playSound("star");
    player.currentTime = 0.3;

    await playSound("star");

    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
    expect(player.seekTo.mock.calls).toEqual([[0]]);
  });

  test("pauses a player before it is rewound", async () => {
    player.currentTime = 0.3;

    await playSound("star");

    const [pauseOrder] = player.pause.mock.invocationCallOrder;
    expect(pauseOrder).toBeLessThan(player.seekTo.mock.invocationCallOrder[0]);
  });

  test("stopSounds pauses a playing sound", async () => {
    await playSound("countdown");
    player.pause.mockClear();

    audio.stopSounds();

    expect(player.pause).toHaveBeenCalledTimes(1);
  });

  test("stopSounds cancels a sound that has not started", async () => {
    audio.playSound("countdown");

    audio.stopSounds();
    await flushPromises();

    expect(player.play).not.toHaveBeenCalled();
  });

  test("logs an audio session failure and stays silent", async () => {
    setAudioModeAsync.mockRejectedValueOnce(new Error("Session in use"));

    await playSound("star");

    expect(logError).toHaveBeenCalledWith(new Error("Session in use"));
    expect(player.play).not.toHaveBeenCalled();
  });
});
