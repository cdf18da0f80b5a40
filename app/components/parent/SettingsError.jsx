import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSettingsStore } from "../../context/AppContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { colors } from "../../theme";
import { Callout } from "./Callout";

/** Shows that the settings were not read, or that a change was not stored, and offers a retry. */
export function SettingsError({ style }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { hasReadFailed, hasWriteFailed, loadSettings, retryWrite } = useSettingsStore(
    (state) => state,
  );
  const hasFailed = hasReadFailed || hasWriteFailed;
  const textKey = hasReadFailed ? "common.settingsReadFailed" : "common.settingsWriteFailed";
  const title = t(`${textKey}.title`);
  useAnnouncement(hasFailed && isFocused && title);
  if (!hasFailed) return null;

  return (
    <View style={style}>
      <Callout
        icon="alert-circle"
        color={colors.danger}
        title={title}
        message={t(`${textKey}.message`)}
        action={{ label: t("common.tryAgain"), onPress: hasReadFailed ? loadSettings : retryWrite }}
      />
    </View>
  );
}
