import { useTranslation } from "react-i18next";
import { useServices } from "../../context/AppContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { colors } from "../../theme";
import { Callout } from "../parent/Callout";

/** Says which sheet opened. No platform reports delivery reliably, so the parent clears the draft. */
export function SupportOutcome({ outcome }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const title = t(`parent.support.outcomes.${outcome}.title`);
  const message = t(`parent.support.outcomes.${outcome}.message`, { email: system.supportEmail });
  useAnnouncement(title);

  if (outcome === "failed") {
    return <Callout icon="alert-circle" color={colors.danger} title={title} message={message} />;
  }

  return <Callout icon="mail-open" color={colors.blue} title={title} message={message} />;
}
