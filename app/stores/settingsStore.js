import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { createRecordRepository } from "../storage/recordRepository";
import { settingsSchema } from "../storage/schemas";
import { logError } from "../utils/logError";
import { DEFAULT_SETTINGS } from "../utils/settings";

export function createSettingsStore({ keyValueStore }) {
  const repository = createRecordRepository({
    keyValueStore,
    key: "settings",
    schema: settingsSchema,
  });

  // Each write applies these to the stored record. The defaults that follow a failed load therefore
  // never replace a parent's choices, and the next write repeats a change that failed.
  const changesSinceLaunch = {};
  const applyChanges = (stored) => ({ ...DEFAULT_SETTINGS, ...stored, ...changesSinceLaunch });

  return createStore((set, get) => ({
    settings: DEFAULT_SETTINGS,
    hasReadFailed: false,
    hasWriteFailed: false,

    /** Never rejects. After a failure the defaults stay in effect, so no cleanup runs. */
    async loadSettings() {
      try {
        set({ settings: applyChanges(await repository.readOrReject()), hasReadFailed: false });
      } catch (error) {
        logError(error);
        set({ hasReadFailed: true });
      }
    },

    /** Applies valid `changes` at once. Resolves with whether they were stored; never rejects. */
    async updateSettings(changes) {
      try {
        v.assert(settingsSchema, changes);
        Object.assign(changesSinceLaunch, changes);
        set({ settings: { ...get().settings, ...changes } });
        await repository.update(applyChanges);
        set({ hasWriteFailed: false });
        return true;
      } catch (error) {
        logError(error);
        set({ hasWriteFailed: true });
        return false;
      }
    },

    retryWrite: () => get().updateSettings(changesSinceLaunch),
  }));
}
