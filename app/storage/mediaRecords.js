import * as v from "valibot";
import { settleEach, splitIntoBatches } from "../utils/batches";
import { logError } from "../utils/logError";
import { getItemIds, isActive } from "../utils/mediaItems";
import {
  createChangedShards,
  findItem,
  getShardKey,
  listItems,
  SHARD_KEY_PREFIX,
} from "./mediaShards";
import { parseRecord } from "./recordRepository";
import { mediaItemSchema } from "./schemas";
import { assertSchemaVersionSupported } from "./schemaVersion";

// multiGet is quadratic in its key count, and each awaited read frees the JavaScript thread.
const SHARDS_PER_READ = 8;

const shardSchema = v.array(v.unknown());

/** Skips corrupt records. Reconciliation later recovers their items from the files. */
function parseShard(key, text) {
  const shard = {};
  for (const record of parseRecord(shardSchema, text) ?? []) {
    if (v.is(mediaItemSchema, record) && getShardKey(record.id) === key) {
      shard[record.id] = record;
    } else {
      logError(new Error(`parseShard: invalid MediaItem with id ${record?.id} under key ${key}`));
    }
  }
  return shard;
}

/**
 * The MediaItem records: an in-memory copy that writes through to `keyValueStore` and reports to
 * `onChange(shards, changedIds)`. The caller runs `load` first, and one operation at a time.
 */
export function createMediaRecords(keyValueStore, onChange) {
  let shards = {};

  async function load() {
    await assertSchemaVersionSupported(keyValueStore);
    const keys = await keyValueStore.getAllKeys();
    const shardKeys = keys.filter((key) => key.startsWith(SHARD_KEY_PREFIX));

    const loadedShards = {};
    for (const batch of splitIntoBatches(shardKeys, SHARDS_PER_READ)) {
      for (const [key, text] of await keyValueStore.multiGet(batch)) {
        loadedShards[key] = parseShard(key, text);
      }
    }
    shards = loadedShards;
    const loadedIds = getItemIds(listItems(shards));
    onChange(shards, loadedIds);
  }

  function writeShard(key, shard) {
    const items = Object.values(shard);
    if (items.length === 0) return keyValueStore.removeItem(key);
    return keyValueStore.setItem(key, JSON.stringify(items));
  }

  /**
   * Writes each affected shard once, and rejects when a write fails. The `savedItems` of a failed
   * shard keep their old value. `droppedIds` always leave memory, because their files are gone.
   */
  async function writeChanges({ savedItems = [], droppedIds = [] }) {
    const changedShards = createChangedShards(shards, { savedItems, droppedIds });
    const { succeededValues, errors } = await settleEach(Object.keys(changedShards), (key) =>
      writeShard(key, changedShards[key]),
    );

    const writtenKeys = new Set(succeededValues);
    const writtenItems = savedItems.filter((item) => writtenKeys.has(getShardKey(item.id)));
    applyChanges({ savedItems: writtenItems, droppedIds });
    if (errors.length > 0) throw errors[0];
  }

  function applyChanges(changes) {
    const changedIds = [...getItemIds(changes.savedItems), ...changes.droppedIds];
    if (changedIds.length === 0) return;
    shards = { ...shards, ...createChangedShards(shards, changes) };
    onChange(shards, changedIds);
  }

  return {
    load,
    writeChanges,
    findItem: (id) => findItem(shards, id),
    /** Skips unknown and repeated ids. */
    findItems: (ids) => [...new Set(ids)].map((id) => findItem(shards, id)).filter(Boolean),
    hasActiveItem: (id) => isActive(findItem(shards, id)),
    listItems: () => listItems(shards),
  };
}
