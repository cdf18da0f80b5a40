import { useState } from "react";
import { useTranslation } from "react-i18next";
import { logError } from "../../utils/logError";
import { ErrorMessage } from "../parent/ErrorMessage";
import { ParentSheet } from "../parent/ParentSheet";

/** Confirms a change to the PIN. It closes when `onConfirm` resolves, and shows a rejection. */
export function PinActionSheet({ confirmLabel, confirmTone, onConfirm, onClose, ...sheetProps }) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);

  function confirmChange() {
    onConfirm().then(onClose, (error) => {
      logError(error);
      setHasFailed(true);
    });
  }

  return (
    <ParentSheet
      actions={[
        { label: confirmLabel, tone: confirmTone, onPress: confirmChange },
        { label: t("common.cancel"), tone: "secondary", onPress: onClose },
      ]}
      onDismiss={onClose}
      {...sheetProps}
    >
      {hasFailed && <ErrorMessage text={t("gate.writeFailed")} />}
    </ParentSheet>
  );
}
