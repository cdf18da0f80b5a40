import { useTranslation } from "react-i18next";
import { ParentScreen } from "../../components/parent/ParentScreen";
import { InfoRow, LinkRow } from "../../components/parent/Row";
import { Section } from "../../components/parent/Section";
import { IllustratedCard } from "../../components/settings/IllustratedCard";
import { useServices } from "../../context/AppContext";
import { colors } from "../../theme";
import { RETENTION_DAYS } from "../../utils/cleanup";

const STATEMENTS = [
  { topic: "media", icon: "phone-portrait", color: colors.success },
  { topic: "photoLibrary", icon: "eye-off", color: colors.blue },
  { topic: "sensors", icon: "camera", color: colors.pink },
  { topic: "tracking", icon: "ban", color: colors.accent },
  { topic: "network", icon: "cloud-offline", color: colors.violet },
  { topic: "deletion", icon: "trash", color: colors.danger },
  { topic: "support", icon: "mail", color: colors.blue },
];

export function PrivacyScreen({ navigation }) {
  const { t } = useTranslation();
  const { system } = useServices();

  return (
    <ParentScreen title={t("parent.titles.Privacy")}>
      <IllustratedCard
        picture="house"
        title={t("parent.privacy.title")}
        message={t("parent.privacy.message")}
      />
      <Section>
        <LinkRow
          icon="chatbubbles"
          color={colors.accent}
          title={t("parent.titles.Support")}
          onPress={() => navigation.navigate("Support")}
        />
      </Section>
      <Section title={t("parent.privacy.statementsTitle")}>
        {STATEMENTS.map(({ topic, icon, color }) => (
          <InfoRow
            key={topic}
            icon={icon}
            color={color}
            title={t(`parent.privacy.statements.${topic}.title`)}
            description={t(`parent.privacy.statements.${topic}.message`, {
              retentionDays: RETENTION_DAYS,
            })}
          />
        ))}
      </Section>
      <Section title={t("parent.privacy.about")}>
        <InfoRow title={t("parent.privacy.version")} value={system.appVersion} />
        <LinkRow
          title={t("parent.titles.Licences")}
          onPress={() => navigation.navigate("Licences")}
        />
      </Section>
    </ParentScreen>
  );
}
