import * as Speech from "expo-speech";
import { AccessibilityInfo, Platform } from "react-native";
import { LOCALE } from "../utils/format";
import { logError } from "../utils/logError";
import { configureAudioSession } from "./audioSession";

/** Returns the options that select an on-device English voice, or null when there is none. */
async function selectLocalVoice() {
  // Every iOS voice is synthesised on the device.
  if (Platform.OS === "ios") return { language: LOCALE };

  // An Android voice may send its text to a server unless its identifier ends in "-local".
  const localVoices = (await Speech.getAvailableVoicesAsync()).filter(
    ({ identifier, language }) => identifier.endsWith("-local") && language.startsWith("en"),
  );
  const voice = localVoices.find(({ language }) => language === LOCALE) ?? localVoices[0];
  return voice ? { voice: voice.identifier } : null;
}

export function createSpeechService() {
  let currentUtterance = null;

  async function startUtterance(utterance) {
    if (await AccessibilityInfo.isScreenReaderEnabled()) return;
    const voiceOptions = await selectLocalVoice();
    if (!voiceOptions) return;
    await configureAudioSession();

    if (utterance === currentUtterance) {
      Speech.speak(utterance.text, { ...voiceOptions, onError: logError });
    }
  }

  function stop() {
    // On Android, even Speech.stop starts the speech engine.
    if (!currentUtterance) return;
    currentUtterance = null;
    Speech.stop().catch(logError);
  }

  function speak(text) {
    stop();
    currentUtterance = { text };
    startUtterance(currentUtterance).catch(logError);
  }

  return { speak, stop };
}
