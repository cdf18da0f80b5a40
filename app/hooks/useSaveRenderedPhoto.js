import { useServices, useStores } from "../context/AppContext";
import { waitForPaint } from "../rendering/paintScheduling";
import { useSound } from "./useSound";

/**
 * Returns `saveRenderedPhoto(renderBytes, itemFields)`, which adds the JPEG from `renderBytes()` to
 * the gallery. It resolves with the new item, or with null when space is low.
 */
export function useSaveRenderedPhoto() {
  const { files, haptics } = useServices();
  const { media, space } = useStores();
  const playSound = useSound();

  return async (renderBytes, itemFields) => {
    if (await space.getState().checkLowSpace()) return null;

    // Rendering blocks the JavaScript thread, so the saving state must be on screen first.
    await waitForPaint();
    const file = await files.writeTemporaryFile(await renderBytes(), "jpg");
    const item = await media.getState().addItem({ kind: "photo", file, ...itemFields });

    haptics.playSuccess();
    playSound("save");
    return item;
  };
}
