import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colors } from "../../theme";
import { sumBytes } from "../../utils/cleanup";
import { formatBytes, formatDateTime } from "../../utils/format";
import { MediaThumbnail } from "../common/MediaThumbnail";
import { Text } from "../common/Text";
import { Button } from "../parent/Button";
import { Section, SectionContent } from "../parent/Section";
import { styles } from "./BurstCard.styles";

const THUMBNAIL_COUNT = 3;

export function BurstCard({ burst: { photos }, onReview }) {
  const { t } = useTranslation();
  const size = formatBytes(sumBytes(photos));
  const summary = t("manageMedia.bursts.summary", { count: photos.length, size });

  return (
    <Section>
      <SectionContent style={styles.card}>
        <View aria-hidden style={styles.thumbnails}>
          {photos.slice(0, THUMBNAIL_COUNT).map((photo) => (
            <View key={photo.id} style={styles.thumbnail}>
              <MediaThumbnail item={photo} />
            </View>
          ))}
          <View style={styles.thumbnail}>
            <MediaThumbnail item={photos[THUMBNAIL_COUNT]} />
            <View style={styles.remainder}>
              <Text variant="heading">+{photos.length - THUMBNAIL_COUNT}</Text>
            </View>
          </View>
        </View>
        <View style={styles.footer}>
          <View accessible style={styles.text}>
            <Text variant="bodyStrong">{summary}</Text>
            <Text variant="caption" color={colors.textMuted}>
              {formatDateTime(photos[0].createdAt)}
            </Text>
          </View>
          <Button
            isCompact
            label={t("manageMedia.bursts.keepOne")}
            accessibilityHint={summary}
            style={styles.action}
            onPress={onReview}
          />
        </View>
      </SectionContent>
    </Section>
  );
}
