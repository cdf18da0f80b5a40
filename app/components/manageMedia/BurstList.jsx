import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { colors } from "../../theme";
import { MediaList } from "../common/MediaList";
import { Text } from "../common/Text";
import { BurstCard } from "./BurstCard";
import { styles } from "./BurstList.styles";

const MIN_COLUMN_WIDTH = 360;

export function BurstList({ bursts, onReview }) {
  const { t } = useTranslation();
  const { width, insets } = useScreenLayout();

  return (
    <MediaList
      data={bursts}
      keyExtractor={(burst) => burst.id}
      numColumns={Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH))}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      ListHeaderComponent={
        <Text variant="caption" color={colors.textMuted} style={styles.explanation}>
          {t("manageMedia.bursts.explanation")}
        </Text>
      }
      renderItem={({ item: burst }) => (
        <View style={styles.cell}>
          <BurstCard burst={burst} onReview={() => onReview(burst)} />
        </View>
      )}
    />
  );
}
