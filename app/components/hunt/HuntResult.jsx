import { useTranslation } from "react-i18next";
import { useCollageSave } from "../../hooks/hunt/useCollageSave";
import { LoadingIndicator } from "../common/LoadingIndicator";
import { MascotMessage } from "../common/MascotMessage";
import { HuntCollage } from "./HuntCollage";

/** A finished card: saves its collage, then shows it. */
export function HuntResult({ hunt, photos, collage }) {
  const { t } = useTranslation();
  const { status, retrySave } = useCollageSave(hunt, photos);

  if (status === "saving") return <LoadingIndicator text={t("hunt.collage.saving")} />;
  if (status === "saved") return <HuntCollage huntId={hunt.id} collage={collage} />;

  return (
    <MascotMessage
      pose="error"
      title={t(status === "lowSpace" ? "common.lowSpace" : "hunt.collage.failed")}
      action={{ icon: "refresh", label: t("common.tryAgain"), onPress: retrySave }}
    />
  );
}
