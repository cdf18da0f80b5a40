import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { ActionButton } from "../common/ActionButton";
import { IconButton } from "../common/IconButton";
import { ProgressBar } from "../common/ProgressBar";
import { AdjacentItemButton } from "./AdjacentItemButton";
import { DayHeading } from "./DayHeading";
import { StarButton } from "./StarButton";
import { styles } from "./ViewerControls.styles";

export function ViewerControls({
  item,
  previousItemId,
  nextItemId,
  playback,
  fadeStyle,
  onBack,
  onOpenCamera,
  onToggleStar,
  onEdit,
  onShowAdjacentItem,
}) {
  const { t } = useTranslation();
  const isVideo = item.kind === "video";
  const playbackAction = playback.player.isPlaying ? "pause" : "play";

  return (
    <>
      <Animated.View style={[styles.header, fadeStyle]}>
        <IconButton icon="arrow-back" tone="overlay" label={t("common.back")} onPress={onBack} />
        <View style={styles.day}>
          <DayHeading dateTime={item.createdAt} variant="subheading" align="center" />
        </View>
        <IconButton
          icon="camera"
          tone="overlay"
          label={t("common.camera")}
          onPress={onOpenCamera}
        />
      </Animated.View>
      <Animated.View style={[styles.footer, fadeStyle]}>
        {isVideo && (
          <View key={item.id} style={styles.progress}>
            <ProgressBar label={t("gallery.videoProgress")} progress={playback.progress} />
          </View>
        )}
        <View style={styles.actions}>
          <AdjacentItemButton
            direction="previous"
            itemId={previousItemId}
            onPress={() => onShowAdjacentItem("previous")}
          />
          <StarButton key={item.id} isStarred={item.starred} onPress={onToggleStar} />
          {isVideo ? (
            <ActionButton
              icon={playbackAction}
              tone="success"
              label={t(`gallery.${playbackAction}`)}
              style={styles.mainAction}
              onPress={playback.togglePlayback}
            />
          ) : (
            <ActionButton
              picture="artist-palette"
              tone="violet"
              label={t("gallery.edit")}
              style={styles.mainAction}
              onPress={onEdit}
            />
          )}
          <AdjacentItemButton
            direction="next"
            itemId={nextItemId}
            onPress={() => onShowAdjacentItem("next")}
          />
        </View>
      </Animated.View>
    </>
  );
}
