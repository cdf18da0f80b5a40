import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { colors } from "../../theme";
import { formatDateTime } from "../../utils/format";
import { Icon } from "../common/Icon";
import { MediaThumbnail } from "../common/MediaThumbnail";
import { Text } from "../common/Text";
import { ParentSheet } from "../parent/ParentSheet";
import { ROW_HEIGHT, styles } from "./SaveResultSheet.styles";

// In the order of the list, which starts with the results that need attention.
const ICONS_BY_STATUS = {
  failed: { name: "alert-circle", color: colors.dangerLight },
  cancelled: { name: "remove-circle", color: colors.textMuted },
  unmarked: { name: "checkmark-circle", color: colors.accent },
  saved: { name: "checkmark-circle", color: colors.success },
};

function ResultRow({ item, status }) {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.row}>
      <View style={styles.thumbnail}>
        <MediaThumbnail item={item} />
      </View>
      <View style={styles.text}>
        <Text variant="button">{t(`manageMedia.save.statuses.${status}`)}</Text>
        <Text variant="caption" color={colors.textMuted}>
          {formatDateTime(item.createdAt)}
        </Text>
      </View>
      <Icon {...ICONS_BY_STATUS[status]} />
    </View>
  );
}

export function SaveResultSheet({ flow: { step, saveItems, closeStep } }) {
  const { t } = useTranslation();
  const { isShort } = useScreenLayout();
  const { results, remainingItems } = step;
  const sortedResults = Object.keys(ICONS_BY_STATUS).flatMap((status) =>
    results.filter((result) => result.status === status),
  );
  const overallStatus = sortedResults[0].status;
  const isComplete = remainingItems.length === 0;
  // Half a row shows that the list scrolls.
  const visibleRowCount = Math.min(results.length, isShort ? 2.5 : 4.5);

  const doneAction = { label: t("common.done"), onPress: closeStep };
  const retryAction = {
    label: t(overallStatus === "failed" ? "manageMedia.save.retry" : "manageMedia.save.resume"),
    onPress: () => saveItems(remainingItems),
  };

  return (
    <ParentSheet
      icon={ICONS_BY_STATUS[overallStatus].name}
      color={ICONS_BY_STATUS[overallStatus].color}
      title={t(isComplete ? "manageMedia.save.complete" : "manageMedia.save.incomplete", {
        count: results.length,
        savedCount: results.length - remainingItems.length,
      })}
      message={t(`manageMedia.save.explanations.${overallStatus}`)}
      actions={isComplete ? [doneAction] : [retryAction, { ...doneAction, tone: "secondary" }]}
      onDismiss={closeStep}
    >
      <View style={[styles.list, { height: visibleRowCount * ROW_HEIGHT }]}>
        <FlashList
          nestedScrollEnabled
          data={sortedResults}
          keyExtractor={(result) => result.item.id}
          renderItem={({ item: result }) => <ResultRow {...result} />}
        />
      </View>
    </ParentSheet>
  );
}
