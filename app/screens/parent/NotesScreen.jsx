import { useTranslation } from "react-i18next";
import { StepList } from "../../components/common/StepList";
import { Button } from "../../components/parent/Button";
import { ParentScreen } from "../../components/parent/ParentScreen";
import { IllustratedCard } from "../../components/settings/IllustratedCard";
import { useServices } from "../../context/AppContext";

export function NotesScreen({ navigation }) {
  const { t } = useTranslation();
  const { platform } = useServices().system;

  return (
    <ParentScreen title={t("parent.titles.Notes")}>
      <IllustratedCard
        picture="locked"
        title={t("parent.notes.appLock.title")}
        message={t(`parent.notes.appLock.${platform}.message`)}
      >
        <StepList steps={t(`parent.notes.appLock.${platform}.steps`, { returnObjects: true })} />
      </IllustratedCard>
      <IllustratedCard
        pose="error"
        picture="framed-picture"
        title={t("parent.notes.appDeletion.title")}
        message={t("parent.notes.appDeletion.message")}
      >
        <Button
          icon="images"
          label={t("parent.notes.appDeletion.action")}
          onPress={() => navigation.navigate("ManageMedia")}
        />
      </IllustratedCard>
    </ParentScreen>
  );
}
