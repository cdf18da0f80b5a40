import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useGateStore } from "../../context/AppContext";
import { useAttemptStatus } from "../../hooks/gate/useAttemptStatus";
import { formatDateTime } from "../../utils/format";
import { getPinResetTimeMs, PIN_RESET_DELAY_HOURS } from "../../utils/gateRules";
import { Button } from "../parent/Button";
import { PinActionSheet } from "./PinActionSheet";
import { PinPrompt } from "./PinPrompt";

export function PinStep({ wasRejected, onSubmit, onClose }) {
  const { t } = useTranslation();
  const requestedAt = useGateStore((state) => state.record.pinResetRequestedAt);
  const requestPinReset = useGateStore((state) => state.requestPinReset);
  const status = useAttemptStatus(wasRejected);
  const [isResetSheetOpen, setIsResetSheetOpen] = useState(false);

  const message = requestedAt
    ? t("gate.pin.resetPending", { date: formatDateTime(getPinResetTimeMs(requestedAt)) })
    : t("gate.pin.message");

  return (
    <PinPrompt
      title={t("gate.pin.title")}
      message={message}
      status={status}
      headerAction={
        !requestedAt && (
          <Button
            isCompact
            tone="plain"
            label={t("gate.pin.forgot")}
            onPress={() => setIsResetSheetOpen(true)}
          />
        )
      }
      overlay={
        isResetSheetOpen && (
          <PinActionSheet
            icon="time"
            title={t("gate.pinReset.title")}
            message={t("gate.pinReset.message", { hourCount: PIN_RESET_DELAY_HOURS })}
            confirmLabel={t("gate.pinReset.confirm", { hourCount: PIN_RESET_DELAY_HOURS })}
            onConfirm={requestPinReset}
            onClose={() => setIsResetSheetOpen(false)}
          />
        )
      }
      onSubmit={onSubmit}
      onClose={onClose}
    />
  );
}
