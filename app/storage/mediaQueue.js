import pLimit from "p-limit";
import { splitAtShardBoundaries } from "./mediaShards";

const IDS_PER_BATCH = 100;

/**
 * Runs media tasks one at a time, and none before `loadRecords` has succeeded, so that a shard is
 * never written unread. `onStatusChange` receives "loading", then "ready" or "failed".
 */
export function createMediaQueue({ loadRecords, onStatusChange }) {
  const enqueue = pLimit(1);
  let isLoaded = false;

  async function ensureLoaded() {
    if (isLoaded) return;
    onStatusChange("loading");
    try {
      await loadRecords();
      isLoaded = true;
    } finally {
      onStatusChange(isLoaded ? "ready" : "failed");
    }
  }

  function runTask(task) {
    return enqueue(async () => {
      await ensureLoaded();
      return task();
    });
  }

  /** Enqueues a batch only when the previous one is done, so a capture waits for one at most. */
  async function runInBatches(ids, processBatch) {
    for (const batchIds of splitAtShardBoundaries(ids, IDS_PER_BATCH)) {
      await runTask(() => processBatch(batchIds));
    }
  }

  return { waitUntilLoaded: () => enqueue(ensureLoaded), runTask, runInBatches };
}
