import { useEffect, useRef } from "react";
import { logError } from "../../utils/logError";
import { useIsScreenActive } from "../useIsScreenActive";
import { useMediaItem } from "../useMediaItem";

/**
 * Stores `unsavedRecipe` when the app leaves the foreground or another screen covers the Editor,
 * and removes the draft once it is null.
 */
export function useEditorDraft({ itemId, sourceId, draftRecipe, draftRepository }, unsavedRecipe) {
  const isScreenActive = useIsScreenActive();
  // A parent who makes space can erase the item while the Editor is open.
  const recipe = useMediaItem(itemId) ? unsavedRecipe : null;
  const isStoredRef = useRef(draftRecipe !== null);

  useEffect(() => {
    if (recipe && !isScreenActive) {
      isStoredRef.current = true;
      draftRepository.write({ sourceId, recipe }).catch(logError);
    } else if (!recipe && isStoredRef.current) {
      isStoredRef.current = false;
      draftRepository.remove().catch(logError);
    }
  }, [draftRepository, sourceId, recipe, isScreenActive]);
}
