import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStarToggle } from "../../hooks/gallery/useStarToggle";
import { useVideoPlayback } from "../../hooks/gallery/useVideoPlayback";
import { useViewerTransition } from "../../hooks/gallery/useViewerTransition";
import { useBackPress } from "../../hooks/useBackPress";
import { useMediaItem } from "../../hooks/useMediaItem";
import { ActionButton } from "../common/ActionButton";
import { MascotSheet } from "../common/MascotSheet";
import { Screen } from "../common/Screen";
import { MediaPager } from "./MediaPager";
import { styles } from "./Viewer.styles";
import { ViewerControls } from "./ViewerControls";
import { ViewerStage } from "./ViewerStage";

export function Viewer({ itemIds, initialItemId, tileFrame, onClosed, onOpenCamera, onEdit }) {
  const { t } = useTranslation();
  const pagerRef = useRef(null);
  const [index, setIndex] = useState(() => itemIds.indexOf(initialItemId));
  const item = useMediaItem(itemIds[index]);
  const playback = useVideoPlayback(item.id);
  const star = useStarToggle(item);
  const transition = useViewerTransition(onClosed);
  useBackPress(transition.closeViewer, useIsFocused());

  return (
    <Screen
      style={styles.screen}
      background={
        <ViewerStage
          item={item}
          tileFrame={item.id === initialItemId ? tileFrame : undefined}
          transition={transition}
        >
          <MediaPager
            ref={pagerRef}
            itemIds={itemIds}
            index={index}
            player={playback.player}
            onIndexChange={setIndex}
          />
        </ViewerStage>
      }
      overlay={
        star.hasFailed && (
          <MascotSheet
            title={t("gallery.starFailed")}
            action={{ icon: "refresh", label: t("common.tryAgain"), onPress: star.toggleStar }}
            onDismiss={star.dismissFailure}
          >
            <ActionButton
              tone="success"
              icon="images"
              label={t("gallery.keepLooking")}
              onPress={star.dismissFailure}
            />
          </MascotSheet>
        )
      }
    >
      <ViewerControls
        item={item}
        previousItemId={itemIds[index - 1]}
        nextItemId={itemIds[index + 1]}
        playback={playback}
        fadeStyle={transition.fadeStyle}
        onBack={transition.closeViewer}
        onOpenCamera={onOpenCamera}
        onToggleStar={star.toggleStar}
        onEdit={() => onEdit(item)}
        onShowAdjacentItem={(direction) => pagerRef.current.showAdjacentItem(direction)}
      />
    </Screen>
  );
}
