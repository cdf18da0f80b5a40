import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useMediaStore } from "../../context/AppContext";
import { selectBursts } from "../../stores/parentMediaSelectors";
import { colors } from "../../theme";
import { LinkRow } from "../parent/Row";
import { Section } from "../parent/Section";

/** Leads to the burst review while the gallery has a burst. */
export function BurstsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useMediaStore((state) => selectBursts(state).length);
  if (count === 0) return null;

  return (
    <Section>
      <LinkRow
        icon="albums"
        color={colors.violet}
        title={t("manageMedia.bursts.title")}
        value={t("manageMedia.bursts.toReview", { count })}
        onPress={() => navigation.navigate("Bursts")}
      />
    </Section>
  );
}
