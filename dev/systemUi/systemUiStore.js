import pLimit from "p-limit";
import { create } from "zustand";

const NOTE_DURATION_MS = 2500;

export const useSystemUi = create(() => ({ dialog: null, note: null }));

const enqueueDialog = pLimit(1);
let noteTimer;

/** Shows a dialog after any earlier one has closed. Resolves with the chosen action's label. */
export function showSystemDialog({ title, content, actions = ["Done"] }) {
  return enqueueDialog(async () => {
    const action = await new Promise((onAction) => {
      useSystemUi.setState({ dialog: { title, content, actions, onAction } });
    });
    useSystemUi.setState({ dialog: null });
    return action;
  });
}

export function showSystemNote(note) {
  clearTimeout(noteTimer);
  useSystemUi.setState({ note });
  noteTimer = setTimeout(() => useSystemUi.setState({ note: null }), NOTE_DURATION_MS);
}
