import pLimit from "p-limit";
import * as v from "valibot";
import { logError } from "../utils/logError";

/** Returns the value that the JSON `text` holds, or null when it is missing or violates `schema`. */
export function parseRecord(schema, text) {
  if (text === null) return null;
  try {
    return v.parse(schema, JSON.parse(text));
  } catch (error) {
    logError(error);
    return null;
  }
}

/** Returns the JSON text of `value`. Throws when it violates `schema`, as it could not be read back. */
export function serializeRecord(schema, value) {
  return JSON.stringify(v.parse(schema, value));
}

/** Stores one JSON record under `key`. Operations apply in call order. */
export function createRecordRepository({ keyValueStore, key, schema }) {
  const enqueue = pLimit(1);

  const readRecord = async () => parseRecord(schema, await keyValueStore.getItem(key));
  const writeRecord = (value) => keyValueStore.setItem(key, serializeRecord(schema, value));

  return {
    /** Resolves with null for a missing or corrupt record. Rejects when the read fails. */
    readOrReject: () => enqueue(readRecord),
    /** Resolves with null for a missing, corrupt or unreadable record. */
    read: () =>
      enqueue(readRecord).catch((error) => {
        logError(error);
        return null;
      }),
    write: (value) => enqueue(writeRecord, value),
    /** Writes `getNextValue(storedValue)`. Rejects without writing when the read fails. */
    update: (getNextValue) => enqueue(async () => writeRecord(getNextValue(await readRecord()))),
    remove: () => enqueue(() => keyValueStore.removeItem(key)),
  };
}
