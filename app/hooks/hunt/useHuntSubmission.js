import { useServices, useStores } from "../../context/AppContext";
import { readPixels } from "../../rendering/readPixels";
import { containsColor } from "../../utils/colorMatch";
import { COLOR_HUNT_ID } from "../../utils/hunts";
import { logError } from "../../utils/logError";
import { useSerialQueue } from "../useSerialQueue";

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

/** Returns a function that offers a stored item to the current search, if there is one. */
export function useHuntSubmission() {
  const { files } = useServices();
  const { hunt } = useStores();
  const enqueue = useSerialQueue();

  async function submitItem(item) {
    const { search, recordFind, recordMiss } = hunt.getState();
    if (item.kind !== "photo" || !search || search.status === "found") return;

    const isMatch = await checkPhoto(files, item, search);
    // The child can end the search while the photo is being checked.
    if (hunt.getState().search !== search) return;
    if (isMatch) recordFind(item.id);
    else recordMiss();
  }

  return (item) => enqueue(submitItem, item);
}
