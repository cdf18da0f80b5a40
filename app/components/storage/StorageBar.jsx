import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colors } from "../../theme";
import { formatBytes } from "../../utils/format";
import { Text } from "../common/Text";
import { styles } from "./StorageBar.styles";

const COLORS_BY_CATEGORY = { starred: colors.accent, photo: colors.blue, video: colors.violet };

/** A bar that is full at `budgetBytes`, split by category, and its legend. */
export function StorageBar({ storageUsage, budgetBytes }) {
  const { t } = useTranslation();
  const fullBarBytes = Math.max(budgetBytes, storageUsage.totalBytes);
  const categories = Object.entries(storageUsage.bytesByCategory).map(([category, bytes]) => ({
    label: t(`storage.summary.categories.${category}`),
    backgroundColor: COLORS_BY_CATEGORY[category],
    bytes,
  }));

  return (
    <>
      <View style={styles.bar}>
        {categories
          .filter(({ bytes }) => bytes > 0)
          .map(({ label, backgroundColor, bytes }) => (
            <View
              key={label}
              style={[
                styles.segment,
                { backgroundColor, width: `${(100 * bytes) / fullBarBytes}%` },
              ]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {categories.map(({ label, backgroundColor, bytes }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}, ${formatBytes(bytes)}`}
            style={styles.legendEntry}
          >
            <View style={[styles.swatch, { backgroundColor }]} />
            <Text variant="caption" color={colors.textMuted}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
