import { useTranslation } from "react-i18next";
import LICENCES_BY_CATEGORY from "../../../assets/licences.json";
import { Text } from "../../components/common/Text";
import { ParentScreen } from "../../components/parent/ParentScreen";
import { InfoRow } from "../../components/parent/Row";
import { Section, SectionContent } from "../../components/parent/Section";
import { colors } from "../../theme";

export function LicenceTextScreen({ route }) {
  const { t } = useTranslation();
  const { names, spdxId, text } = LICENCES_BY_CATEGORY[route.params.category][route.params.index];

  return (
    <ParentScreen title={t("parent.titles.LicenceText")}>
      <Section>
        <InfoRow title={names.join(", ")} description={spdxId} />
        <SectionContent>
          <Text variant="caption" color={colors.textMuted}>
            {text}
          </Text>
        </SectionContent>
      </Section>
    </ParentScreen>
  );
}
