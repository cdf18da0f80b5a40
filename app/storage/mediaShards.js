// `shards` maps a storage key to an object from id to MediaItem. Neither level is ever mutated.

export const SHARD_KEY_PREFIX = "media:";

export function getShardKey(id) {
  return `${SHARD_KEY_PREFIX}${id.slice(0, 2)}`;
}

export function findItem(shards, id) {
  return shards[getShardKey(id)]?.[id] ?? null;
}

export function listItems(shards) {
  return Object.values(shards).flatMap((shard) => Object.values(shard));
}

/** Returns new versions of only those shards that `savedItems` and `droppedIds` change. */
export function createChangedShards(shards, { savedItems, droppedIds }) {
  const changedShards = {};
  function getChangedShard(id) {
    const key = getShardKey(id);
    changedShards[key] ??= { ...shards[key] };
    return changedShards[key];
  }

  for (const item of savedItems) getChangedShard(item.id)[item.id] = item;
  for (const id of droppedIds) delete getChangedShard(id)[id];
  return changedShards;
}

/** Splits `ids` into batches of about `batchSize`, with all ids of a shard in the same batch. */
export function splitAtShardBoundaries(ids, batchSize) {
  const batches = [];
  for (const id of [...ids].sort()) {
    const batch = batches.at(-1);
    if (batch && (batch.length < batchSize || getShardKey(batch.at(-1)) === getShardKey(id))) {
      batch.push(id);
    } else {
      batches.push([id]);
    }
  }
  return batches;
}
