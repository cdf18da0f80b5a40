import { useImperativeHandle, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gallery } from "react-native-zoom-toolkit";
import { useMediaItem } from "../../hooks/useMediaItem";
import { durations, spacing } from "../../theme";
import { MediaPage } from "./MediaPage";
import { styles } from "./MediaPager.styles";

const MAX_ZOOM_SCALE = 4;
const MOUNTED_PAGE_COUNT = 3;
const PAGE_TIMING = { duration: durations.normal };

/**
 * Full-screen pages with swipe, pinch and double tap. Only the page at `index` gets the `player` of
 * useVideoPlayback. The gesture layer covers the pages, so controls go beside this component,
 * and call `ref.current.showAdjacentItem("previous" | "next")`.
 */
export function MediaPager({ ref, itemIds, index, player, onIndexChange }) {
  const { t } = useTranslation();
  const galleryRef = useRef(null);
  const { kind } = useMediaItem(itemIds[index]);

  function showAdjacentItem(direction) {
    galleryRef.current.setIndex(direction === "next" ? index + 1 : index - 1);
  }

  useImperativeHandle(ref, () => ({ showAdjacentItem }));

  return (
    <View
      accessible
      role="img"
      aria-label={t(`gallery.position.${kind}`, { position: index + 1, total: itemIds.length })}
      accessibilityActions={[
        { name: "next", label: t("gallery.next") },
        { name: "previous", label: t("gallery.previous") },
      ]}
      onAccessibilityAction={({ nativeEvent }) => showAdjacentItem(nativeEvent.actionName)}
      style={styles.pager}
    >
      <Gallery
        ref={galleryRef}
        data={itemIds}
        initialIndex={index}
        keyExtractor={(itemId) => itemId}
        renderItem={(itemId, pageIndex) => (
          <MediaPage itemId={itemId} isZoomable player={pageIndex === index ? player : null} />
        )}
        windowSize={MOUNTED_PAGE_COUNT}
        gap={spacing.lg}
        maxScale={MAX_ZOOM_SCALE}
        scaleMode="clamp"
        snapTimingConfig={PAGE_TIMING}
        // A thumb that grips the edge of the screen must not turn the page.
        tapOnEdgeToItem={false}
        onIndexChange={onIndexChange}
      />
    </View>
  );
}
