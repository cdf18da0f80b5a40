import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMediaStore } from "../../context/AppContext";
import { useMediaWrite } from "../../hooks/storage/useMediaWrite";
import { selectActiveIds } from "../../stores/mediaSelectors";
import { planBurstRemoval, suggestKeptPhoto } from "../../utils/bursts";
import { getItemIds } from "../../utils/mediaItems";
import { WriteFailure } from "../storage/WriteFailure";
import { BurstFilmstrip } from "./BurstFilmstrip";
import { BurstPhoto } from "./BurstPhoto";
import { styles } from "./BurstReview.styles";
import { FullScreenDialog } from "./FullScreenDialog";
import { Toolbar } from "./Toolbar";

/** "Keep one": proposes a photo of `burst` to keep, and removes the others on confirmation. */
export function BurstReview({ burst, onRemoved, onClose }) {
  const { t } = useTranslation();
  const [keptPhoto, setKeptPhoto] = useState(() => suggestKeptPhoto(burst));
  const isKeptPhotoActive = useMediaStore((state) => selectActiveIds(state).includes(keptPhoto.id));
  const softDeleteItems = useMediaStore((state) => state.softDeleteItems);
  const { runWrite, isWriting, hasFailed } = useMediaWrite();
  const plannedPhotos = planBurstRemoval(burst, keptPhoto.id);

  // If a scheduled cleanup removes the kept photo, removing the others would leave none.
  useEffect(() => {
    if (!isKeptPhotoActive) onClose();
  }, [isKeptPhotoActive, onClose]);

  async function removePhotos() {
    await softDeleteItems(getItemIds(plannedPhotos));
    onRemoved(plannedPhotos);
  }

  return (
    <FullScreenDialog
      title={t("manageMedia.bursts.reviewTitle")}
      subtitle={t("manageMedia.bursts.reviewSubtitle")}
      onClose={onClose}
    >
      <BurstPhoto photo={keptPhoto} />
      {hasFailed && (
        <View style={styles.failure}>
          <WriteFailure title={t("storage.removalFailed")} />
        </View>
      )}
      <BurstFilmstrip burst={burst} keptPhoto={keptPhoto} onSelect={setKeptPhoto} />
      <Toolbar
        mainAction={{
          label: t("manageMedia.bursts.confirm", {
            keptCount: burst.photos.length - plannedPhotos.length,
            removedCount: plannedPhotos.length,
          }),
          icon: "checkmark",
          isBusy: isWriting,
          disabled: plannedPhotos.length === 0,
          onPress: () => runWrite(removePhotos),
        }}
      />
    </FullScreenDialog>
  );
}
