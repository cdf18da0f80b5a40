import { useServices, useSettingsStore } from "../context/AppContext";

/** Returns `speakText(text)`, which is silent while the parent has switched the voice off. */
export function useVoice() {
  const { speech } = useServices();
  const voiceEnabled = useSettingsStore((state) => state.settings.voiceEnabled);

  return (text) => {
    // Line breaks only shape the text on screen, and a voice would pause at them.
    if (voiceEnabled) speech.speak(text.replaceAll("\n", " "));
  };
}
