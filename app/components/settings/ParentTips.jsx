import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useServices, useSettingsStore } from "../../context/AppContext";
import { colors } from "../../theme";
import { Mascot } from "../common/Mascot";
import { Text } from "../common/Text";
import { Button } from "../parent/Button";
import { InfoRow } from "../parent/Row";
import { styles } from "./ParentTips.styles";

/** Summarises the two notes until the parent dismisses the card. */
export function ParentTips({ onOpenNotes }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const isDismissed = useSettingsStore((state) => state.settings.parentTipsDismissed);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  if (isDismissed) return null;

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {t("parent.tips.title")}
        </Text>
        <Mascot size={56} />
      </View>
      <InfoRow
        icon="phone-portrait"
        color={colors.violet}
        title={t("parent.notes.appLock.title")}
        description={t(`parent.tips.appLock.${system.platform}`)}
      />
      <InfoRow
        icon="download"
        color={colors.accent}
        title={t("parent.notes.appDeletion.title")}
        description={t("parent.tips.appDeletion")}
      />
      <View style={styles.actions}>
        <Button
          isCompact
          tone="plain"
          label={t("parent.tips.openNotes")}
          style={styles.action}
          onPress={onOpenNotes}
        />
        <Button
          isCompact
          tone="secondary"
          label={t("parent.tips.dismiss")}
          style={[styles.action, styles.dismissAction]}
          onPress={() => updateSettings({ parentTipsDismissed: true })}
        />
      </View>
    </View>
  );
}
