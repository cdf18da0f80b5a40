import { useEffect, useEffectEvent } from "react";
import { useServices } from "../context/AppContext";
import { useVoice } from "./useVoice";

/** Speaks `text` once when it appears, and stops when it goes. Null speaks nothing. */
export function useSpokenPrompt(text) {
  const { speech } = useServices();
  const speakText = useVoice();
  const speakPrompt = useEffectEvent((prompt) => speakText(prompt));

  useEffect(() => {
    if (!text) return;
    speakPrompt(text);
    return () => speech.stop();
  }, [speech, text]);
}
