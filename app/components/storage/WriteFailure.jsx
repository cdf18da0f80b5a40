import { useTranslation } from "react-i18next";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { colors } from "../../theme";
import { Callout } from "../parent/Callout";

/** Says, on screen and to a screen reader, that a change to the media records failed. */
export function WriteFailure({ title }) {
  const { t } = useTranslation();
  useAnnouncement(title);

  return (
    <Callout
      icon="alert-circle"
      color={colors.danger}
      title={title}
      message={t("storage.writeFailedAdvice")}
    />
  );
}
