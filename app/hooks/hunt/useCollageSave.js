import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useHuntStore, useServices, useUsageStore } from "../../context/AppContext";
import { renderCollage } from "../../rendering/renderCollage";
import { selectCard } from "../../stores/huntStore";
import { logError } from "../../utils/logError";
import { useLowSpace } from "../useLowSpace";
import { useSaveRenderedPhoto } from "../useSaveRenderedPhoto";
import { useTimeout } from "../useTimeout";

// Rendering blocks the JavaScript thread, so it waits for the transition to the card.
const RENDER_DELAY_MS = 300;

function getStatus({ isSaved, isLowOnSpace, hasFailed }) {
  if (isSaved) return "saved";
  if (isLowOnSpace) return "lowSpace";
  return hasFailed ? "failed" : "saving";
}

/**
 * Saves the collage of a finished card's `photos`, once. `status` is "saving", "saved", "lowSpace"
 * or "failed".
 */
export function useCollageSave(hunt, photos) {
  const { files } = useServices();
  const isSaved = useHuntStore((state) => selectCard(state, hunt.id).collageId !== null);
  const recordCollage = useHuntStore((state) => state.recordCollage);
  const countEvent = useUsageStore((state) => state.countEvent);
  const saveRenderedPhoto = useSaveRenderedPhoto();
  const isLowOnSpace = useLowSpace();
  const [hasFailed, setHasFailed] = useState(false);
  const status = getStatus({ isSaved, isLowOnSpace, hasFailed });

  async function saveCollage() {
    const photoUris = photos.map((photo) => files.getUri(photo.filePath));
    const item = await saveRenderedPhoto(() =>
      renderCollage({ files, photoUris, frameId: hunt.frameId }),
    );
    if (!item) return;
    recordCollage(hunt.id, item.id);
    countEvent("hunt_completed");
  }

  function handleFailure(error) {
    logError(error);
    setHasFailed(true);
  }

  useTimeout(
    () => saveCollage().catch(handleFailure),
    status === "saving" ? RENDER_DELAY_MS : null,
  );
  // Leaving and returning during the save would start a second one.
  usePreventRemove(status === "saving", () => {});

  return { status, retrySave: () => setHasFailed(false) };
}
