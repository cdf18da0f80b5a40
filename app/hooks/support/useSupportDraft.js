import { useEffect, useState } from "react";
import { useServices } from "../../context/AppContext";
import { createRecordRepository } from "../../storage/recordRepository";
import { logError } from "../../utils/logError";
import { supportDraftSchema } from "../../utils/supportRequest";

const EMPTY_DRAFT = { topic: null, message: "" };

/** Stores the draft on each change, so that it survives leaving the screen and a restart. */
export function useSupportDraft() {
  const { keyValueStore } = useServices();
  const [repository] = useState(() =>
    createRecordRepository({ keyValueStore, key: "supportDraft", schema: supportDraftSchema }),
  );
  const [storedDraft, setStoredDraft] = useState(null);
  const [editedDraft, setEditedDraft] = useState(null);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const draft = editedDraft ?? storedDraft ?? EMPTY_DRAFT;

  useEffect(() => {
    repository.read().then(setStoredDraft);
  }, [repository]);

  function updateDraft(changes) {
    const nextDraft = { ...draft, ...changes };
    setEditedDraft(nextDraft);
    repository.write(nextDraft).then(
      () => setHasWriteFailed(false),
      (error) => {
        logError(error);
        setHasWriteFailed(true);
      },
    );
  }

  function clearDraft() {
    setEditedDraft(EMPTY_DRAFT);
    setHasWriteFailed(false);
    repository.remove().catch(logError);
  }

  return { draft, hasWriteFailed, updateDraft, clearDraft };
}
