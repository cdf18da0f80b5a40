import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";
import { useServices } from "../context/AppContext";
import { useVoice } from "./useVoice";

/**
 * Speaks `text` when it appears; on a covered screen, once that screen regains focus. Null speaks
 * nothing. The voice is silent under a screen reader, which reads the text if `isAnnounced`.
 * Returns a function that repeats the prompt.
 */
export function useSpokenPrompt(text, { isAnnounced = true } = {}) {
  const { speech, system } = useServices();
  // Undefined on the screens that replace the navigator.
  const navigation = use(NavigationContext);
  const speakText = useVoice();

  function speakPrompt() {
    if (isAnnounced) system.announce(text);
    speakText(text);
  }

  const handleShown = useEffectEvent(speakPrompt);

  useEffect(() => {
    if (!text) return;
    if (navigation && !navigation.isFocused()) {
      return navigation.addListener("focus", () => handleShown());
    }
    handleShown();
    return () => speech.stop();
  }, [navigation, speech, text]);

  return speakPrompt;
}
