import { useShallow } from "zustand/react/shallow";
import { useHuntStore, useMediaStore } from "../../context/AppContext";
import { selectCard } from "../../stores/huntStore";
import { selectItem } from "../../stores/mediaSelectors";
import { isActive } from "../../utils/mediaItems";

function selectActiveItem(state, id) {
  const item = selectItem(state, id);
  return isActive(item) ? item : null;
}

/** Returns the photo in each cell of `hunt`, and its collage. A removed item counts as absent. */
export function useHuntItems(hunt) {
  const { itemIdsByPromptId, collageId } = useHuntStore((state) => selectCard(state, hunt.id));
  const photos = useMediaStore(
    useShallow((state) =>
      hunt.prompts.map((prompt) => selectActiveItem(state, itemIdsByPromptId[prompt.id])),
    ),
  );
  const collage = useMediaStore((state) => selectActiveItem(state, collageId));

  return { photos, collage };
}
