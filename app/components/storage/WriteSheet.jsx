import { useTranslation } from "react-i18next";
import { useMediaWrite } from "../../hooks/storage/useMediaWrite";
import { ParentSheet } from "../parent/ParentSheet";
import { ThumbnailGrid } from "./ThumbnailGrid";
import { WriteFailure } from "./WriteFailure";

/**
 * A ParentSheet about `items`. One of `actions` has an async `write` in place of `onPress`. The sheet
 * cannot be left while that runs. If it rejects, the sheet stays open and shows `failureTitle`.
 */
export function WriteSheet({
  items,
  actions,
  failureTitle,
  dismissLabel,
  onDismiss,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { runWrite, isWriting, hasFailed } = useMediaWrite();
  const dismissAction = {
    label: dismissLabel ?? t("common.cancel"),
    tone: "secondary",
    onPress: onDismiss,
  };
  const buttons = [...actions, dismissAction].map(({ write, ...action }) =>
    write
      ? { ...action, isBusy: isWriting, onPress: () => runWrite(write) }
      : { ...action, disabled: isWriting },
  );

  return (
    <ParentSheet actions={buttons} onDismiss={isWriting ? undefined : onDismiss} {...sheetProps}>
      {hasFailed ? <WriteFailure title={failureTitle} /> : <ThumbnailGrid items={items} />}
      {children}
    </ParentSheet>
  );
}
