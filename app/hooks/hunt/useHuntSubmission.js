import { useHuntStore, useServices, useStores } from "../../context/AppContext";
import { readPixels } from "../../rendering/readPixels";
import { containsColor } from "../../utils/colorMatch";
import { COLOR_HUNT_ID } from "../../utils/hunts";
import { logError } from "../../utils/logError";

/** Only the first try at a colour can miss. A photo that cannot be checked counts. */
async function checkPhoto(files, item, { huntId, prompt, status }) {
  if (huntId !== COLOR_HUNT_ID || status === "missed" || !item.thumbPath) return true;
  try {
    const { pixels } = await readPixels({ files, uri: files.getUri(item.thumbPath) });
    return containsColor(pixels, prompt.id);
  } catch (error) {
    logError(error);
    return true;
  }
}

/**
 * Returns a function that offers a stored photo to the search as it was when the shutter was
 * pressed. The second photo of a double tap is therefore not taken for the second try.
 */
export function useHuntSubmission() {
  const { files } = useServices();
  const { hunt } = useStores();
  const search = useHuntStore((state) => state.search);

  return async (item) => {
    if (!search || search.status === "found") return;
    const isMatch = await checkPhoto(files, item, search);

    const { search: currentSearch, recordFind, recordMiss } = hunt.getState();
    if (currentSearch !== search) return;
    if (isMatch) recordFind(item.id);
    else recordMiss();
  };
}
