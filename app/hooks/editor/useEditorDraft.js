import { useEffect, useRef } from "react";
import { logError } from "../../utils/logError";
import { useIsAppActive } from "../useIsAppActive";

/** Stores `unsavedRecipe` when the app leaves the foreground, and removes the draft once it is null. */
export function useEditorDraft({ itemId, sourceId, draftRecipe, draftRepository }, unsavedRecipe) {
  const isAppActive = useIsAppActive();
  // The stored draft may belong to another photo, in which case it must stay.
  const ownsDraftRef = useRef(draftRecipe !== null);

  useEffect(() => {
    if (unsavedRecipe && !isAppActive) {
      ownsDraftRef.current = true;
      draftRepository.write({ itemId, sourceId, recipe: unsavedRecipe }).catch(logError);
    } else if (!unsavedRecipe && ownsDraftRef.current) {
      ownsDraftRef.current = false;
      draftRepository.remove().catch(logError);
    }
  }, [draftRepository, itemId, sourceId, unsavedRecipe, isAppActive]);
}
