import { useTranslation } from "react-i18next";
import { useNotice } from "../../hooks/useNotice";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { IconButton } from "../common/IconButton";
import { Picture } from "../common/Picture";
import { RotateLockButton } from "./RotateLockButton";
import { TimerButton } from "./TimerButton";
import { ToolbarFrame } from "./ToolbarFrame";
import { TurnRing } from "./TurnRing";
import { UprightIcon } from "./UprightIcon";

export function CameraToolbar({ onOpenScreen }) {
  const { t } = useTranslation();
  const { controlSize } = useScreenLayout();
  const { notice, showNotice } = useNotice();

  return (
    <ToolbarFrame notice={notice} onShowNotice={showNotice} onOpenScreen={onOpenScreen}>
      <TimerButton />
      <RotateLockButton onShowNotice={showNotice} />
      <IconButton label={t("hunt.title")} tone="overlay" onPress={() => onOpenScreen("HuntPicker")}>
        <UprightIcon>
          <Picture name="world-map" size={controlSize * 0.6} />
        </UprightIcon>
      </IconButton>
      <TurnRing />
    </ToolbarFrame>
  );
}
