import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLowSpace } from "../../hooks/useLowSpace";
import { sumBytes } from "../../utils/cleanup";
import { formatBytes } from "../../utils/format";
import { EraseSheet } from "./EraseSheet";
import { WriteSheet } from "./WriteSheet";

/** A WriteSheet that adds "Erase now" while space is low, since removed items still use the disk. */
export function RemovalSheet({ items, actions, onErased, ...sheetProps }) {
  const { t } = useTranslation();
  const isLowOnSpace = useLowSpace();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  if (isConfirmingErase) {
    return (
      <EraseSheet items={items} onErased={onErased} onDismiss={() => setIsConfirmingErase(false)} />
    );
  }

  const eraseAction = {
    label: t("storage.erase.actionWithSize", { size: formatBytes(sumBytes(items)) }),
    tone: "danger",
    onPress: () => setIsConfirmingErase(true),
  };

  return (
    <WriteSheet
      items={items}
      actions={isLowOnSpace ? [...actions, eraseAction] : actions}
      {...sheetProps}
    />
  );
}
