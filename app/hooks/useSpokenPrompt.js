import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";
import { useServices } from "../context/AppContext";
import { useVoice } from "./useVoice";

/**
 * Speaks `text` once when it appears on the focused screen, and stops when it goes. Null speaks
 * nothing. The voice is silent under a screen reader, which reads the text if `isAnnounced`.
 */
export function useSpokenPrompt(text, { isAnnounced = true } = {}) {
  const { speech, system } = useServices();
  // Undefined on the screens that replace the navigator.
  const navigation = use(NavigationContext);
  const speakText = useVoice();

  const startPrompt = useEffectEvent((prompt) => {
    if (navigation && !navigation.isFocused()) return;
    if (isAnnounced) system.announce(prompt);
    speakText(prompt);
    return () => speech.stop();
  });

  useEffect(() => (text ? startPrompt(text) : undefined), [text]);
}
