import { createStore } from "zustand/vanilla";
import { logError } from "../utils/logError";

export const MIN_FREE_BYTES = 200_000_000;

/** Tracks whether the device has too little free space to store a new item. */
export function createSpaceStore({ files }) {
  return createStore((set, get) => ({
    isLowOnSpace: false,

    /** Measures the free space and resolves with `isLowOnSpace`. A failure keeps the last value. */
    async checkLowSpace() {
      try {
        set({ isLowOnSpace: (await files.getFreeBytes()) < MIN_FREE_BYTES });
      } catch (error) {
        logError(error);
      }
      return get().isLowOnSpace;
    },
  }));
}
