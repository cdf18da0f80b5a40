import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colors } from "../../theme";
import { MediaTile } from "../common/MediaTile";
import { styles } from "./BurstFilmstrip.styles";
import { SelectionMark } from "./SelectionMark";
import { TileBadge } from "./TileBadge";

/** The photos of `burst` in one scrolling row, which keeps `keptPhoto` in view. */
export function BurstFilmstrip({ burst: { photos, protectedIds }, keptPhoto, onSelect }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const keptIndex = photos.indexOf(keptPhoto);

  useEffect(() => {
    if (!isLaidOut) return;
    listRef.current.scrollToIndex({ index: keptIndex, viewPosition: 0.5, animated: true });
  }, [isLaidOut, keptIndex]);

  function renderPhoto({ item: photo, index }) {
    const isProtected = protectedIds.has(photo.id);
    return (
      <MediaTile
        isRepeatable
        item={photo}
        role="radio"
        label={t("manageMedia.bursts.photoLabel", { position: index + 1, total: photos.length })}
        aria-checked={index === keptIndex}
        aria-valuetext={isProtected ? t("manageMedia.bursts.protectedDescription") : ""}
        style={styles.tile}
        onPress={() => onSelect(photo)}
      >
        <SelectionMark isSelected={index === keptIndex} />
        {isProtected && (
          <TileBadge
            icon="lock-closed"
            color={colors.success}
            text={t("manageMedia.bursts.protected")}
          />
        )}
      </MediaTile>
    );
  }

  return (
    <View role="radiogroup" style={styles.filmstrip}>
      <FlashList
        ref={listRef}
        horizontal
        data={photos}
        keyExtractor={(photo) => photo.id}
        renderItem={renderPhoto}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onLoad={() => setIsLaidOut(true)}
      />
    </View>
  );
}
