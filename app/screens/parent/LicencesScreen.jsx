import { useTranslation } from "react-i18next";
import LICENCES_BY_CATEGORY from "../../../assets/licences.json";
import { ParentScreen } from "../../components/parent/ParentScreen";
import { LinkRow } from "../../components/parent/Row";
import { Section } from "../../components/parent/Section";
import { IllustratedCard } from "../../components/settings/IllustratedCard";

export function LicencesScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <ParentScreen title={t("parent.titles.Licences")}>
      <IllustratedCard
        pose="success"
        picture="red-heart"
        title={t("parent.licences.title")}
        message={t("parent.licences.message")}
      />
      {Object.entries(LICENCES_BY_CATEGORY).map(([category, licences]) => (
        <Section key={category} title={t(`parent.licences.categories.${category}`)}>
          {licences.map(({ names, spdxId }, index) => (
            <LinkRow
              key={names[0]}
              title={t("parent.licences.names", { name: names[0], count: names.length - 1 })}
              description={spdxId}
              onPress={() => navigation.navigate("LicenceText", { category, index })}
            />
          ))}
        </Section>
      ))}
    </ParentScreen>
  );
}
