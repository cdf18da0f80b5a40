import { logError } from "../utils/logError";

const SCHEMA_VERSION = 1;
const SCHEMA_VERSION_KEY = "schemaVersion";

/** Resolves with 0 when no valid version is stored. */
async function readSchemaVersion(keyValueStore) {
  return Number(await keyValueStore.getItem(SCHEMA_VERSION_KEY)) || 0;
}

/**
 * Resolves with "newer" when a later release wrote the stored data, and otherwise with "supported".
 * Records the version on first launch. Never rejects, so that a storage fault cannot stop start-up.
 */
export async function checkSchemaVersion(keyValueStore) {
  try {
    const storedVersion = await readSchemaVersion(keyValueStore);
    if (storedVersion > SCHEMA_VERSION) return "newer";
    if (storedVersion < SCHEMA_VERSION) {
      await keyValueStore.setItem(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
    }
  } catch (error) {
    logError(error);
  }
  return "supported";
}

/** Rejects when the stored version is newer than this release's, or cannot be read. */
export async function assertSchemaVersionSupported(keyValueStore) {
  const storedVersion = await readSchemaVersion(keyValueStore);
  if (storedVersion > SCHEMA_VERSION) {
    throw new Error(`Expected schemaVersion at most ${SCHEMA_VERSION}, found ${storedVersion}`);
  }
}
