import { useTranslation } from "react-i18next";
import { useServices, useSettingsStore } from "../../context/AppContext";
import { useSpokenPrompt } from "../../hooks/useSpokenPrompt";
import { useVoice } from "../../hooks/useVoice";
import { IconButton } from "../common/IconButton";

/** Speaks `prompt` when it appears, and again on each press. Hidden while the voice is off. */
export function SpeakPromptButton({ prompt }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const voiceEnabled = useSettingsStore((state) => state.settings.voiceEnabled);
  const speakText = useVoice();
  const instruction = t(`hunt.prompts.${prompt.id}.instruction`);
  useSpokenPrompt(instruction);
  if (!voiceEnabled) return null;

  function repeatPrompt() {
    system.announce(instruction);
    speakText(instruction);
  }

  return <IconButton icon="volume-high" label={t("hunt.repeatPrompt")} onPress={repeatPrompt} />;
}
