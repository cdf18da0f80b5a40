import pLimit from "p-limit";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import COUNTER_KEYS from "../../server/usageCounterKeys.json";
import { createRecordRepository } from "../storage/recordRepository";
import { countSchema } from "../storage/schemas";
import { logError } from "../utils/logError";
import {
  EMPTY_COUNTERS,
  formatPeriodStart,
  isSendDue,
  mergeCounters,
  subtractSentCounts,
} from "../utils/usageCounters";

// v.object drops unknown keys, which the server would reject.
const countersSchema = v.object({
  periodStart: v.pipe(v.string(), v.isoDate()),
  counts: v.object(v.entriesFromList(COUNTER_KEYS, v.optional(countSchema))),
});

/** Counts events and sends them while `settings.usageSharing` is true. No action rejects. */
export function createUsageStore({ keyValueStore, usage }, settingsStore) {
  const countersRepository = createRecordRepository({
    keyValueStore,
    key: "usageCounters",
    schema: countersSchema,
  });
  // A separate record, so that switching sharing off and on does not permit a second request.
  const attemptRepository = createRecordRepository({
    keyValueStore,
    key: "usageLastAttemptAt",
    schema: v.pipe(v.string(), v.isoTimestamp()),
  });
  const enqueueSend = pLimit(1);

  // Null while sharing is off. Code compares it after an await to detect a switch in between.
  let activeClient = null;
  let lastAttemptAt = null;
  let loadPromise = null;

  const store = createStore(() => ({ ...EMPTY_COUNTERS, loadCounters, countEvent, sendDueCounts }));

  function loadCounters() {
    loadPromise ??= readRecords(activeClient).catch(logError);
    return loadPromise;
  }

  async function readRecords(client) {
    lastAttemptAt = await attemptRepository.read();
    const storedCounters = await countersRepository.read();
    if (storedCounters === null || client !== activeClient) return;

    if (client) {
      store.setState((state) => mergeCounters(storedCounters, state));
    } else {
      // The app exited after sharing was switched off and before the record was removed.
      await countersRepository.remove();
    }
  }

  async function persistCounters() {
    await loadCounters();
    const { periodStart, counts } = store.getState();
    if (periodStart === null) {
      await countersRepository.remove();
    } else {
      await countersRepository.write({ periodStart, counts });
    }
  }

  function countEvent(key, amount = 1) {
    if (!COUNTER_KEYS.includes(key)) {
      throw new RangeError(`countEvent: key "${key}" is not in usageCounterKeys.json`);
    }
    if (!activeClient || amount === 0) return;

    const event = { periodStart: formatPeriodStart(Date.now()), counts: { [key]: amount } };
    store.setState((state) => mergeCounters(state, event));
    persistCounters().catch(logError);
  }

  async function sendDueCounts() {
    await loadCounters();
    await enqueueSend(() => attemptSend(activeClient)).catch(logError);
  }

  async function attemptSend(client) {
    const hasCounts = store.getState().periodStart !== null;
    if (!client || !hasCounts || !isSendDue({ lastAttemptAt, nowMs: Date.now() })) return;
    if (!(await client.isOnline())) return;

    // Stored first, so that the daily limit holds if the app exits during the request.
    const attemptAt = new Date().toISOString();
    await attemptRepository.write(attemptAt);
    lastAttemptAt = attemptAt;
    if (client !== activeClient) return;

    const { periodStart, counts: sentCounts } = store.getState();
    const { statusCode } = await client.postCounts({ periodStart, counts: sentCounts });
    if (client !== activeClient) return;

    applyResponse(statusCode, sentCounts);
    await persistCounters();
  }

  function applyResponse(statusCode, sentCounts) {
    const nowMs = Date.now();
    if (statusCode === 200) {
      store.setState(({ counts }) => subtractSentCounts({ counts, sentCounts, nowMs }));
      return;
    }

    logError(new Error(`postCounts: expected status 200, received ${statusCode}`));
    if (statusCode === 400) {
      // A date from a wrong clock would otherwise be rejected on every later attempt.
      store.setState({ periodStart: formatPeriodStart(nowMs) });
    }
  }

  function applySharingSetting({ settings }) {
    const isEnabled = settings.usageSharing && usage.isAvailable;
    if (isEnabled && !activeClient) {
      activeClient = usage.createClient();
    } else if (!isEnabled && activeClient) {
      activeClient.shutDown();
      activeClient = null;
      store.setState(EMPTY_COUNTERS);
      countersRepository.remove().catch(logError);
    }
  }

  applySharingSetting(settingsStore.getState());
  settingsStore.subscribe(applySharingSetting);

  return store;
}
