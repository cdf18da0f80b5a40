import { useTranslation } from "react-i18next";
import { useCollageSave } from "../../hooks/hunt/useCollageSave";
import { LoadingIndicator } from "../common/LoadingIndicator";
import { LowSpaceMessage } from "../common/LowSpaceMessage";
import { MascotMessage } from "../common/MascotMessage";
import { HuntCollage } from "./HuntCollage";

/** A finished card: saves its collage, then shows it. */
export function HuntResult({ hunt, photos, collage, onOpenScreen }) {
  const { t } = useTranslation();
  const { status, retrySave } = useCollageSave(hunt, photos);

  if (status === "saving") return <LoadingIndicator text={t("hunt.collage.saving")} />;
  if (status === "saved") return <HuntCollage huntId={hunt.id} collage={collage} />;
  if (status === "lowSpace") return <LowSpaceMessage onOpenScreen={onOpenScreen} />;

  return (
    <MascotMessage
      pose="error"
      title={t("hunt.collage.failed")}
      action={{ icon: "refresh", label: t("common.tryAgain"), onPress: retrySave }}
    />
  );
}
