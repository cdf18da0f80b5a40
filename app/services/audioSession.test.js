import { renderHook } from "@testing-library/react-native";
import { setAudioModeAsync } from "expo-audio";
import { setPlatform } from "../../test/fakes/native/environment";
import { configureAudioSession, useAudioSessionLock } from "./audioSession";

jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn() }));

const AUDIO_MODE = { playsInSilentMode: false, interruptionMode: "mixWithOthers" };

beforeEach(() => jest.clearAllMocks());

test("configureAudioSession on Android sets the mode once", async () => {
  setPlatform("android");

  await configureAudioSession();
  await configureAudioSession();

  expect(setAudioModeAsync.mock.calls).toEqual([[AUDIO_MODE]]);
});

describe("configureAudioSession on iOS", () => {
  beforeEach(() => setPlatform("ios"));

  test("sets the mode on every call", async () => {
    await configureAudioSession();
    await configureAudioSession();

    expect(setAudioModeAsync.mock.calls).toEqual([[AUDIO_MODE], [AUDIO_MODE]]);
  });

  test("leaves a locked session unchanged", async () => {
    renderHook(() => useAudioSessionLock(true));

    await configureAudioSession();

    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });

  test("sets the mode after the lock is released", async () => {
    renderHook(() => useAudioSessionLock(true)).unmount();

    await configureAudioSession();

    expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
  });
});
