import { keyValueStore as asyncStorage } from "../../app/services/keyValueStore";
import { simulateOperation } from "../scenario/simulateOperation";

export const keyValueStore = {
  ...asyncStorage,

  async getItem(key) {
    await simulateOperation("recordReads");
    return asyncStorage.getItem(key);
  },

  // Only the media records are read this way, so `reads` leaves start-up and the settings alone.
  async multiGet(keys) {
    await simulateOperation("reads");
    // A native read frees the JavaScript thread, and localStorage does not.
    await new Promise((resolve) => setTimeout(resolve));
    return asyncStorage.multiGet(keys);
  },

  async setItem(key, text) {
    await simulateOperation("writes");
    await asyncStorage.setItem(key, text);
  },
};
