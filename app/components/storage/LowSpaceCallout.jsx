import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useLowSpace } from "../../hooks/useLowSpace";
import { MIN_FREE_BYTES } from "../../stores/spaceStore";
import { colors } from "../../theme";
import { formatBytes } from "../../utils/format";
import { Callout } from "../parent/Callout";

/** While capture is blocked, offers to erase Recently removed, or else to choose items to delete. */
export function LowSpaceCallout({ removedBytes, onErase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLowOnSpace = useLowSpace();
  if (!isLowOnSpace) return null;

  const canErase = removedBytes > 0;

  return (
    <Callout
      icon="warning"
      color={colors.danger}
      title={t("storage.lowSpace.title")}
      message={t(canErase ? "storage.lowSpace.erase" : "storage.lowSpace.delete", {
        minimumSize: formatBytes(MIN_FREE_BYTES),
        size: formatBytes(removedBytes),
      })}
      action={
        canErase
          ? { label: t("storage.erase.action"), tone: "danger", onPress: onErase }
          : {
              label: t("parent.titles.ManageMedia"),
              onPress: () => navigation.navigate("ManageMedia"),
            }
      }
    />
  );
}
