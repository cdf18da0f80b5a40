import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BurstList } from "../../components/manageMedia/BurstList";
import { BurstReview } from "../../components/manageMedia/BurstReview";
import { MediaMessage } from "../../components/manageMedia/MediaMessage";
import { ParentMediaScreen } from "../../components/manageMedia/ParentMediaScreen";
import { Snackbar } from "../../components/manageMedia/Snackbar";
import { useMediaStore } from "../../context/AppContext";
import { useSnackbar } from "../../hooks/manageMedia/useSnackbar";
import { useRestore } from "../../hooks/storage/useRestore";
import { selectBursts } from "../../stores/parentMediaSelectors";
import { MAX_BURST_GAP_SEC, MIN_BURST_PHOTO_COUNT } from "../../utils/bursts";

export function BurstsScreen() {
  const { t } = useTranslation();
  const bursts = useMediaStore(selectBursts);
  const [reviewedBurst, setReviewedBurst] = useState(null);
  const snackbar = useSnackbar();
  const { offerUndo, atRiskSheet } = useRestore(snackbar);

  function handleRemoved(photos) {
    setReviewedBurst(null);
    offerUndo(photos);
  }

  const review = reviewedBurst && (
    <BurstReview
      burst={reviewedBurst}
      onRemoved={handleRemoved}
      onClose={() => setReviewedBurst(null)}
    />
  );

  return (
    <ParentMediaScreen
      title={t("manageMedia.bursts.title")}
      isScrollable={false}
      overlay={review || atRiskSheet}
    >
      {bursts.length > 0 ? (
        <BurstList bursts={bursts} onReview={setReviewedBurst} />
      ) : (
        <MediaMessage
          pose="success"
          title={t("manageMedia.bursts.emptyTitle")}
          message={t("manageMedia.bursts.emptyMessage", {
            photoCount: MIN_BURST_PHOTO_COUNT,
            gapSec: MAX_BURST_GAP_SEC,
          })}
        />
      )}
      <Snackbar message={snackbar.message} hasBottomInset />
    </ParentMediaScreen>
  );
}
