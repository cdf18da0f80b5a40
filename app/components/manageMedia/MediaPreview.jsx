import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsSessionExpired } from "../../context/SessionExpiredContext";
import { useVideoPlayback } from "../../hooks/gallery/useVideoPlayback";
import { useIsSelected } from "../../hooks/manageMedia/useSelection";
import { useMediaItem } from "../../hooks/useMediaItem";
import { formatBytes, formatDateTime } from "../../utils/format";
import { ProgressBar } from "../common/ProgressBar";
import { BlurredBackdrop } from "../gallery/BlurredBackdrop";
import { MediaPager } from "../gallery/MediaPager";
import { FullScreenDialog } from "./FullScreenDialog";
import { styles } from "./MediaPreview.styles";
import { Toolbar, ToolbarButton } from "./Toolbar";

/** Pages through `ids` at full size, with a control that toggles the shown item in `selection`. */
export function MediaPreview({ ids, initialId, selection, onClose }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(() => ids.indexOf(initialId));
  const item = useMediaItem(ids[index]);
  const isSelected = useIsSelected(selection, item.id);
  const isSessionExpired = useIsSessionExpired();
  const { player, progress, togglePlayback } = useVideoPlayback(item.id);
  const playbackAction = player.isPlaying ? "pause" : "play";
  const isVideo = item.kind === "video";

  return (
    <FullScreenDialog
      title={t("manageMedia.position", { position: index + 1, total: ids.length })}
      subtitle={`${formatDateTime(item.createdAt)} · ${formatBytes(item.bytes)}`}
      background={
        <>
          <BlurredBackdrop item={item} />
          <MediaPager
            itemIds={ids}
            index={index}
            player={isSessionExpired ? { ...player, isPlaying: false } : player}
            onIndexChange={setIndex}
          />
        </>
      }
      onClose={onClose}
    >
      <View style={styles.body}>
        {isVideo && (
          <ProgressBar key={item.id} label={t("gallery.videoProgress")} progress={progress} />
        )}
      </View>
      <Toolbar
        mainAction={{
          role: "checkbox",
          "aria-checked": isSelected,
          label: t(isSelected ? "manageMedia.preview.selected" : "manageMedia.preview.select"),
          icon: isSelected ? "checkmark-circle" : "ellipse-outline",
          tone: isSelected ? "primary" : "secondary",
          onPress: () => selection.getState().toggleId(item.id),
        }}
      >
        {isVideo && (
          <ToolbarButton
            icon={playbackAction}
            label={t(`gallery.${playbackAction}`)}
            onPress={togglePlayback}
          />
        )}
      </Toolbar>
    </FullScreenDialog>
  );
}
