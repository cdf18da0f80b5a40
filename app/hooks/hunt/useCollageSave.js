import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import {
  useHuntStore,
  useMediaStore,
  useServices,
  useSpaceStore,
  useUsageStore,
} from "../../context/AppContext";
import { renderCollage } from "../../rendering/renderCollage";
import { selectCard } from "../../stores/huntStore";
import { logError } from "../../utils/logError";
import { useLowSpace } from "../useLowSpace";
import { useSound } from "../useSound";
import { useTimeout } from "../useTimeout";

// Rendering blocks the JavaScript thread, so the saving state is painted first.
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
  const { files, haptics } = useServices();
  const isSaved = useHuntStore((state) => selectCard(state, hunt.id).collageId !== null);
  const recordCollage = useHuntStore((state) => state.recordCollage);
  const addItem = useMediaStore((state) => state.addItem);
  const checkLowSpace = useSpaceStore((state) => state.checkLowSpace);
  const countEvent = useUsageStore((state) => state.countEvent);
  const playSound = useSound();
  const isLowOnSpace = useLowSpace();
  const [hasFailed, setHasFailed] = useState(false);
  const status = getStatus({ isSaved, isLowOnSpace, hasFailed });

  async function saveCollage() {
    if (await checkLowSpace()) return;
    const photoUris = photos.map((photo) => files.getUri(photo.filePath));
    const bytes = await renderCollage({ files, photoUris, frameId: hunt.frameId });
    const item = await addItem({
      kind: "photo",
      file: await files.writeTemporaryFile(bytes, "jpg"),
    });
    recordCollage(hunt.id, item.id);
    countEvent("hunt_completed");
    haptics.playSuccess();
    playSound("save");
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
