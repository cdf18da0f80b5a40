import { useTranslation } from "react-i18next";
import { StepList } from "../../components/common/StepList";
import { ParentScreen } from "../../components/parent/ParentScreen";
import { Section, SectionContent } from "../../components/parent/Section";
import { SegmentedControl } from "../../components/parent/SegmentedControl";
import { IllustratedCard } from "../../components/settings/IllustratedCard";
import { useSettingsStore } from "../../context/AppContext";
import { TURN_MINUTES_OPTIONS } from "../../utils/settings";

export function TurnTimerScreen() {
  const { t } = useTranslation();
  const turnMinutes = useSettingsStore((state) => state.settings.turnMinutes);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const options = TURN_MINUTES_OPTIONS.map((value) => ({
    value,
    label: t("parent.values.turnMinutes", { count: value }),
  }));

  return (
    <ParentScreen title={t("parent.titles.TurnTimer")}>
      <IllustratedCard
        pose={turnMinutes > 0 ? "success" : "idle"}
        picture="hourglass-not-done"
        title={t("parent.turnTimer.title")}
        message={t("parent.turnTimer.message")}
      />
      <Section title={t("parent.turnTimer.duration")} footer={t("parent.turnTimer.footer")}>
        <SectionContent>
          <SegmentedControl
            label={t("parent.turnTimer.duration")}
            options={options}
            value={turnMinutes}
            onChange={(value) => updateSettings({ turnMinutes: value })}
          />
        </SectionContent>
      </Section>
      <Section title={t("parent.turnTimer.stepsTitle")}>
        <SectionContent>
          <StepList steps={t("parent.turnTimer.steps", { returnObjects: true })} />
        </SectionContent>
      </Section>
    </ParentScreen>
  );
}
