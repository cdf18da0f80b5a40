import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";
import { useServices } from "../context/AppContext";
import { useVoice } from "./useVoice";

/**
 * Speaks `text` when it appears; on a covered screen, once that screen regains focus. Null speaks
 * nothing. The voice is silent under a screen reader, which reads the text if `isAnnounced`.
 */
export function useSpokenPrompt(text, { isAnnounced = true } = {}) {
  const { speech, system } = useServices();
  // Undefined on the screens that replace the navigator.
  const navigation = use(NavigationContext);
  const speakText = useVoice();

  const speakPrompt = useEffectEvent(() => {
    if (isAnnounced) system.announce(text);
    speakText(text);
  });

  useEffect(() => {
    if (!text) return;
    if (navigation && !navigation.isFocused()) {
      return navigation.addListener("focus", () => speakPrompt());
    }
    speakPrompt();
    return () => speech.stop();
  }, [navigation, speech, text]);
}
