import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { createRecordRepository } from "../storage/recordRepository";
import { logError } from "../utils/logError";

const cardSchema = v.object({
  itemIdsByPromptId: v.record(v.string(), v.string()),
  collageId: v.nullable(v.string()),
});

const EMPTY_CARD = { itemIdsByPromptId: {}, collageId: null };

export function selectCard(state, huntId) {
  return state.cardsByHuntId[huntId] ?? EMPTY_CARD;
}

/**
 * Holds each hunt's stored card, and the `search` that the Camera shows: null, or
 * `{ huntId, prompt, status }` with a status of "searching", "missed" or "found".
 */
export function createHuntStore({ keyValueStore }) {
  const repository = createRecordRepository({
    keyValueStore,
    key: "photoHunts",
    schema: v.record(v.string(), cardSchema),
  });

  return createStore((set, get) => {
    function updateCard(huntId, changes) {
      const card = { ...selectCard(get(), huntId), ...changes };
      set({ cardsByHuntId: { ...get().cardsByHuntId, [huntId]: card } });
      repository.update((storedCards) => ({ ...storedCards, [huntId]: card })).catch(logError);
    }

    return {
      /** "loading", "ready" or "failed". */
      status: "loading",
      cardsByHuntId: {},
      search: null,

      async loadCards() {
        if (get().status === "ready") return;
        try {
          // With empty cards in place of unread ones, the next find would overwrite the progress.
          set({ cardsByHuntId: (await repository.readOrReject()) ?? {}, status: "ready" });
        } catch (error) {
          logError(error);
          set({ status: "failed" });
        }
      },

      startSearch: (huntId, prompt) => set({ search: { huntId, prompt, status: "searching" } }),
      endSearch: () => set({ search: null }),
      recordMiss: () => set({ search: { ...get().search, status: "missed" } }),

      recordFind(itemId) {
        const { huntId, prompt } = get().search;
        const { itemIdsByPromptId } = selectCard(get(), huntId);
        updateCard(huntId, {
          itemIdsByPromptId: { ...itemIdsByPromptId, [prompt.id]: itemId },
          collageId: null,
        });
        set({ search: { huntId, prompt, status: "found" } });
      },

      recordCollage: (huntId, collageId) => updateCard(huntId, { collageId }),
      resetCard: (huntId) => updateCard(huntId, EMPTY_CARD),
    };
  });
}
