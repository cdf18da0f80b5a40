import { useEffect, useState } from "react";
import { useServices } from "../../context/AppContext";
import { createRecordRepository } from "../../storage/recordRepository";
import { logError } from "../../utils/logError";
import { supportDraftSchema } from "../../utils/supportRequest";

const EMPTY_DRAFT = { topic: null, message: "" };

/** Stores the draft on each change, so that it survives leaving the parent area and a restart. */
export function useSupportDraft() {
  const { keyValueStore } = useServices();
  const [repository] = useState(() =>
    createRecordRepository({ keyValueStore, key: "supportDraft", schema: supportDraftSchema }),
  );
  const [storedDraft, setStoredDraft] = useState(null);
  const [editedDraft, setEditedDraft] = useState(null);
  const draft = editedDraft ?? storedDraft ?? EMPTY_DRAFT;

  useEffect(() => {
    repository.read().then(setStoredDraft);
  }, [repository]);

  function updateDraft(changes) {
    const nextDraft = { ...draft, ...changes };
    setEditedDraft(nextDraft);
    repository.write(nextDraft).catch(logError);
  }

  function clearDraft() {
    setEditedDraft(EMPTY_DRAFT);
    repository.remove().catch(logError);
  }

  return { draft, updateDraft, clearDraft };
}
