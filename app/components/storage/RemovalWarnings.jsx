import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colors } from "../../theme";
import { isUnsaved } from "../../utils/mediaItems";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { styles } from "./RemovalWarnings.styles";

/** Names how many of `items` are favourites, and how many have no copy in the photo library. */
export function RemovalWarnings({ items }) {
  const { t } = useTranslation();
  const warnings = [
    { name: "starred", icon: "star", count: items.filter((item) => item.starred).length },
    { name: "unsaved", icon: "alert-circle", count: items.filter(isUnsaved).length },
  ].filter(({ count }) => count > 0);
  if (warnings.length === 0) return null;

  return (
    <View accessible style={styles.warnings}>
      {warnings.map(({ name, icon, count }) => (
        <View key={name} style={styles.warning}>
          <Icon name={icon} size={16} color={colors.accent} />
          <Text variant="captionStrong" color={colors.accentLight} style={styles.text}>
            {t(`storage.removalWarnings.${name}`, { count })}
          </Text>
        </View>
      ))}
    </View>
  );
}
