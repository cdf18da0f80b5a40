import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSettingsStore } from "../../context/AppContext";
import { colors } from "../../theme";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { styles } from "./RotateLockButton.styles";
import { UprightIcon } from "./UprightIcon";

export function RotateLockButton({ onShowNotice }) {
  const { t } = useTranslation();
  const isLocked = useSettingsStore((state) => state.settings.orientationLock);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const color = isLocked ? colors.accent : colors.text;

  function toggleLock() {
    updateSettings({ orientationLock: !isLocked });
    onShowNotice(
      isLocked
        ? { picture: "unlocked", text: t("camera.rotateLock.off") }
        : { picture: "locked", text: t("camera.rotateLock.on") },
    );
  }

  return (
    <IconButton
      role="switch"
      label={t("camera.rotateLock.label")}
      aria-checked={isLocked}
      tone={isLocked ? "active" : "overlay"}
      onPress={toggleLock}
    >
      <UprightIcon>
        <Icon name="phone-portrait-outline" size={36} color={color} />
        <View style={styles.padlock}>
          <Icon name={isLocked ? "lock-closed" : "lock-open"} size={13} color={color} />
        </View>
      </UprightIcon>
    </IconButton>
  );
}
