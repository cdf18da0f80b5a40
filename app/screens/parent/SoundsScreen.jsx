import { useTranslation } from "react-i18next";
import { ParentScreen } from "../../components/parent/ParentScreen";
import { SwitchRow } from "../../components/parent/Row";
import { Section } from "../../components/parent/Section";
import { IllustratedCard } from "../../components/settings/IllustratedCard";
import { useServices, useSettingsStore } from "../../context/AppContext";
import { colors } from "../../theme";

/** Switching either setting on plays a sample of it. */
export function SoundsScreen() {
  const { t } = useTranslation();
  const { audio, speech } = useServices();
  const { soundsEnabled, voiceEnabled } = useSettingsStore((state) => state.settings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const isSilent = !soundsEnabled && !voiceEnabled;

  function setSoundsEnabled(isOn) {
    updateSettings({ soundsEnabled: isOn });
    if (isOn) audio.playSound("star");
  }

  function setVoiceEnabled(isOn) {
    updateSettings({ voiceEnabled: isOn });
    if (isOn) speech.speak(t("parent.sounds.voice.sample"));
  }

  return (
    <ParentScreen title={t("parent.titles.Sounds")}>
      <IllustratedCard
        pose={isSilent ? "inactive" : "success"}
        picture={isSilent ? "muted-speaker" : "party-popper"}
        title={t("parent.sounds.title")}
        message={t("parent.sounds.message")}
      />
      <Section footer={t("parent.sounds.effects.footer")}>
        <SwitchRow
          icon="musical-notes"
          color={colors.pink}
          title={t("parent.sounds.effects.title")}
          description={t("parent.sounds.effects.description")}
          isOn={soundsEnabled}
          onChange={setSoundsEnabled}
        />
      </Section>
      <Section footer={t("parent.sounds.voice.footer")}>
        <SwitchRow
          icon="chatbubble-ellipses"
          color={colors.blue}
          title={t("parent.sounds.voice.title")}
          description={t("parent.sounds.voice.description")}
          isOn={voiceEnabled}
          onChange={setVoiceEnabled}
        />
      </Section>
    </ParentScreen>
  );
}
