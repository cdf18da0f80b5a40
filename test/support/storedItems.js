import { compareOldestFirst } from "../../app/utils/mediaOrder";

/** Returns the media records in the fake key-value store, oldest first. */
export function getStoredItems({ keyValueStore }) {
  return Object.keys(keyValueStore.getEntries())
    .filter((key) => key.startsWith("media:"))
    .flatMap((key) => keyValueStore.getJson(key))
    .sort(compareOldestFirst);
}
