import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSettingsStore } from "../../context/AppContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { colors } from "../../theme";
import { Callout } from "./Callout";

/** Shows that the last change to the settings was not stored, and offers a retry. */
export function SettingsWriteError({ style }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const hasWriteFailed = useSettingsStore((state) => state.hasWriteFailed);
  const retryWrite = useSettingsStore((state) => state.retryWrite);
  const title = t("common.settingsWriteFailed.title");
  useAnnouncement(hasWriteFailed && isFocused && title);
  if (!hasWriteFailed) return null;

  return (
    <View style={style}>
      <Callout
        icon="alert-circle"
        color={colors.danger}
        title={title}
        message={t("common.settingsWriteFailed.message")}
        action={{ label: t("common.tryAgain"), onPress: retryWrite }}
      />
    </View>
  );
}
