import { useTranslation } from "react-i18next";
import { useSettingsStore } from "../../context/AppContext";
import { useSpokenPrompt } from "../../hooks/useSpokenPrompt";
import { IconButton } from "../common/IconButton";

/** Speaks `prompt` when it appears, and again on each press. Hidden while the voice is off. */
export function SpeakPromptButton({ prompt }) {
  const { t } = useTranslation();
  const voiceEnabled = useSettingsStore((state) => state.settings.voiceEnabled);
  const repeatPrompt = useSpokenPrompt(t(`hunt.prompts.${prompt.id}.instruction`));
  if (!voiceEnabled) return null;

  return <IconButton icon="volume-high" label={t("hunt.repeatPrompt")} onPress={repeatPrompt} />;
}
