import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { navigateToStorage } from "../../utils/navigateToStorage";
import { ActionButton } from "../common/ActionButton";
import { LoadingIndicator } from "../common/LoadingIndicator";
import { MascotSheet } from "../common/MascotSheet";
import { styles } from "./SaveOverlay.styles";

/** Covers the Editor during a save, and explains one that was blocked or has failed. */
export function SaveOverlay({ status, onRetry, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openStorageScreen() {
    onDismiss();
    navigateToStorage(navigation.navigate);
  }

  const sheetPropsByStatus = {
    failed: {
      title: t("editor.saveFailed"),
      action: { icon: "refresh", label: t("common.tryAgain"), onPress: onRetry },
    },
    lowSpace: {
      title: t("common.lowSpace"),
      action: { icon: "hand-left", label: t("common.makeSpace"), onPress: openStorageScreen },
    },
  };
  const sheetProps = sheetPropsByStatus[status];

  if (!sheetProps) {
    return (
      <View style={styles.scrim}>
        <LoadingIndicator text={t("editor.saving")} />
      </View>
    );
  }

  return (
    <MascotSheet {...sheetProps} onDismiss={onDismiss}>
      <ActionButton tone="success" icon="brush" label={t("editor.keepGoing")} onPress={onDismiss} />
    </MascotSheet>
  );
}
