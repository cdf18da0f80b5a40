import * as Speech from "expo-speech";
import { AccessibilityInfo } from "react-native";
import { flushPromises, PLATFORMS, setPlatform } from "../../test/fakes/native/environment";
import { logError } from "../utils/logError";
import { createSpeechService } from "./speech";

jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn() }));
jest.mock("expo-speech", () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
}));

const BRITISH_NETWORK = { identifier: "en-gb-x-gba-network", language: "en-GB" };
const BRITISH_LOCAL = { identifier: "en-gb-x-gba-local", language: "en-GB" };
const AMERICAN_LOCAL = { identifier: "en-us-x-sfg-local", language: "en-US" };
const FRENCH_LOCAL = { identifier: "fr-fr-x-fra-local", language: "fr-FR" };

let speech;

beforeEach(() => {
  jest.clearAllMocks();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  Speech.getAvailableVoicesAsync.mockResolvedValue([BRITISH_LOCAL]);
  speech = createSpeechService();
});

async function speakText(text) {
  speech.speak(text);
  await flushPromises();
}

describe("speech voice selection", () => {
  test("uses the system's British voice on iOS", async () => {
    setPlatform("ios");

    await speakText("Hello");

    expect(Speech.speak.mock.calls).toEqual([["Hello", { language: "en-GB", onError: logError }]]);
  });

  test.each([
    [BRITISH_LOCAL.identifier, [BRITISH_NETWORK, AMERICAN_LOCAL, BRITISH_LOCAL]],
    [AMERICAN_LOCAL.identifier, [BRITISH_NETWORK, FRENCH_LOCAL, AMERICAN_LOCAL]],
  ])("selects the closest local voice on Android: %s", async (voice, voices) => {
    setPlatform("android");
    Speech.getAvailableVoicesAsync.mockResolvedValue(voices);

    await speakText("Hello");

    expect(Speech.speak.mock.calls).toEqual([["Hello", { voice, onError: logError }]]);
  });

  test("is silent on Android without a local English voice", async () => {
    setPlatform("android");
    Speech.getAvailableVoicesAsync.mockResolvedValue([BRITISH_NETWORK, FRENCH_LOCAL]);

    await speakText("Hello");

    expect(Speech.speak).not.toHaveBeenCalled();
  });
});

describe.each(PLATFORMS)("speech on %s", (platform) => {
  beforeEach(() => setPlatform(platform));

  test("is silent while a screen reader runs", async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);

    await speakText("Hello");

    expect(Speech.speak).not.toHaveBeenCalled();
  });

  test("stops the current utterance before the next", async () => {
    await speakText("First");
    await speakText("Second");

    const [stopOrder] = Speech.stop.mock.invocationCallOrder;
    const [, secondSpeakOrder] = Speech.speak.mock.invocationCallOrder;
    expect(stopOrder).toBeLessThan(secondSpeakOrder);
  });

  test("stop cancels an utterance that has not started", async () => {
    speech.speak("Hello");

    speech.stop();
    await flushPromises();

    expect(Speech.speak).not.toHaveBeenCalled();
  });

  test("stop makes no library call before the first utterance", () => {
    speech.stop();

    expect(Speech.stop).not.toHaveBeenCalled();
  });
});
