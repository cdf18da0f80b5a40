import { createFakeKeyValueStore } from "../../test/fakes/keyValueStore";
import { createFakeUsageService } from "../../test/fakes/usageClient";
import { createSettingsStore } from "./settingsStore";
import { createUsageStore } from "./usageStore";

const DAY_MS = 24 * 60 * 60 * 1000;
const FIRST_DATE = "2026-01-06";
const SECOND_DATE = "2026-01-07";
const NO_COUNTERS = { periodStart: null, counts: {} };
const ONE_PHOTO = { periodStart: FIRST_DATE, counts: { photo_taken: 1 } };

let keyValueStore;
let usage;
let settingsStore;
let usageStore;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const countEvent = (key, amount) => usageStore.getState().countEvent(key, amount);
const loadCounters = () => usageStore.getState().loadCounters();
const sendDueCounts = () => usageStore.getState().sendDueCounts();
const setSharing = (usageSharing) => settingsStore.getState().updateSettings({ usageSharing });

function getCounters() {
  const { periodStart, counts } = usageStore.getState();
  return { periodStart, counts };
}

async function readStoredCounters() {
  await flushPromises();
  return keyValueStore.getJson("usageCounters");
}

/** Creates new stores on the existing storage, as a launch of the app does. */
async function restartStores() {
  await flushPromises();
  settingsStore = createSettingsStore({ keyValueStore });
  usageStore = createUsageStore({ keyValueStore, usage }, settingsStore);
  await settingsStore.getState().loadSettings();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(`${FIRST_DATE}T12:00:00`) });
  keyValueStore = createFakeKeyValueStore();
  usage = createFakeUsageService();
  await restartStores();
});

describe("while sharing is off", () => {
  test("events are neither counted nor stored", async () => {
    countEvent("photo_taken");

    expect(getCounters()).toEqual(NO_COUNTERS);
    expect(await readStoredCounters()).toBeNull();
  });

  test("no client is created", async () => {
    countEvent("photo_taken");
    await sendDueCounts();

    expect(usage.createClient).not.toHaveBeenCalled();
  });

  test("loadCounters removes counts that an interrupted switch left stored", async () => {
    keyValueStore.setJson("usageCounters", ONE_PHOTO);

    await loadCounters();

    expect(await readStoredCounters()).toBeNull();
  });

  test("countEvent throws for an unknown key", () => {
    expect(() => countEvent("photo_takn")).toThrow('key "photo_takn"');
  });
});

test("a build without a server address counts nothing", async () => {
  usage = createFakeUsageService({ isAvailable: false });
  await restartStores();
  await setSharing(true);

  countEvent("photo_taken");

  expect(getCounters()).toEqual(NO_COUNTERS);
});

describe("with sharing on and one photo counted", () => {
  beforeEach(async () => {
    await setSharing(true);
    countEvent("photo_taken");
    await flushPromises();
  });

  describe("countEvent", () => {
    test("adds the amount to the key's count", () => {
      countEvent("photo_taken");
      countEvent("sticker_added", 3);

      expect(getCounters().counts).toEqual({ photo_taken: 2, sticker_added: 3 });
    });

    test("ignores an amount of 0", () => {
      countEvent("sticker_added", 0);

      expect(getCounters()).toEqual(ONE_PHOTO);
    });

    test("caps a count at the server's maximum", () => {
      countEvent("photo_taken", 1_000_000);

      expect(getCounters().counts.photo_taken).toBe(1_000_000);
    });

    test("keeps the date of the oldest count as periodStart", () => {
      jest.advanceTimersByTime(DAY_MS);
      countEvent("photo_taken");

      expect(getCounters().periodStart).toBe(FIRST_DATE);
    });

    test("adds to stored counts that have not loaded yet", async () => {
      jest.advanceTimersByTime(DAY_MS);
      await restartStores();

      countEvent("photo_taken");

      expect(await readStoredCounters()).toEqual({
        periodStart: FIRST_DATE,
        counts: { photo_taken: 2 },
      });
    });
  });

  describe("sendDueCounts", () => {
    test("posts the counts that were stored before a restart", async () => {
      await restartStores();
      await sendDueCounts();

      expect(usage.posts).toEqual([ONE_PHOTO]);
    });

    test("omits a stored key that the server does not accept", async () => {
      keyValueStore.setJson("usageCounters", { ...ONE_PHOTO, counts: { photo_taken: 1, old: 2 } });

      await restartStores();
      await sendDueCounts();

      expect(usage.posts).toEqual([ONE_PHOTO]);
    });

    test("deletes the counts after a 200", async () => {
      await sendDueCounts();

      expect(getCounters()).toEqual(NO_COUNTERS);
      expect(await readStoredCounters()).toBeNull();
    });

    test("makes no request without counts", async () => {
      await sendDueCounts();
      jest.advanceTimersByTime(DAY_MS);
      await sendDueCounts();

      expect(usage.posts).toHaveLength(1);
    });

    test("makes one request for concurrent calls", async () => {
      usage.setResponse(500);

      await Promise.all([sendDueCounts(), sendDueCounts()]);

      expect(usage.posts).toHaveLength(1);
    });

    test.each([
      ["waits", DAY_MS - 1, 1],
      ["posts again", DAY_MS, 2],
      ["posts again", -1, 2],
    ])("%s at a restart %d ms from the last attempt", async (_outcome, offsetMs, postCount) => {
      await sendDueCounts();
      countEvent("photo_taken");

      jest.setSystemTime(Date.now() + offsetMs);
      await restartStores();
      await sendDueCounts();

      expect(usage.posts).toHaveLength(postCount);
    });

    test("keeps the daily limit when sharing is switched off and on", async () => {
      await sendDueCounts();
      await setSharing(false);
      await restartStores();
      await setSharing(true);

      countEvent("photo_taken");
      await sendDueCounts();

      expect(usage.posts).toHaveLength(1);
    });

    test("defers the request until the phone is online", async () => {
      usage.setOnline(false);
      await sendDueCounts();
      expect(usage.posts).toEqual([]);

      usage.setOnline(true);
      await sendDueCounts();
      expect(usage.posts).toEqual([ONE_PHOTO]);
    });

    test("makes no request when the attempt cannot be stored", async () => {
      keyValueStore.setFailing("setItem");

      await sendDueCounts();

      expect(usage.posts).toEqual([]);
    });

    test("keeps the counts and resets periodStart to today after a 400", async () => {
      usage.setResponse(400);
      jest.advanceTimersByTime(DAY_MS);

      await sendDueCounts();

      expect(await readStoredCounters()).toEqual({ ...ONE_PHOTO, periodStart: SECOND_DATE });
    });
  });

  describe.each([429, 500, "timeout", "refusal"])("after a request fails with %s", (response) => {
    beforeEach(async () => {
      usage.setResponse(response);
      await Promise.all([sendDueCounts(), jest.runAllTimersAsync()]);
      usage.setResponse(200);
    });

    test("no second request is made within 24 hours", async () => {
      await sendDueCounts();

      expect(usage.posts).toHaveLength(1);
    });

    test("the same counts are posted 24 hours later", async () => {
      jest.advanceTimersByTime(DAY_MS);
      await sendDueCounts();

      expect(usage.posts).toEqual([ONE_PHOTO, ONE_PHOTO]);
    });
  });

  describe("during a request", () => {
    let sendPromise;

    beforeEach(async () => {
      jest.advanceTimersByTime(DAY_MS);
      usage.setResponse("pending");
      sendPromise = sendDueCounts();
      await flushPromises();
      usage.setResponse(200);
    });

    test("a new event is sent with the next request", async () => {
      countEvent("photo_taken", 2);
      usage.resolvePendingRequest(200);
      await sendPromise;

      jest.advanceTimersByTime(DAY_MS);
      await sendDueCounts();

      expect(usage.posts[1]).toEqual({ periodStart: SECOND_DATE, counts: { photo_taken: 2 } });
    });

    test("a restart does not cause a second request", async () => {
      await restartStores();
      await sendDueCounts();

      expect(usage.posts).toHaveLength(1);
    });

    test("switching off aborts the request and writes no count back", async () => {
      await setSharing(false);
      await sendPromise;

      expect(await readStoredCounters()).toBeNull();
    });

    test("a response that arrives as sharing is switched off is ignored", async () => {
      usage.resolvePendingRequest(400);
      await setSharing(false);
      await sendPromise;

      expect(await readStoredCounters()).toBeNull();
    });
  });

  describe("switching off", () => {
    test("deletes the counts", async () => {
      await setSharing(false);

      expect(getCounters()).toEqual(NO_COUNTERS);
      expect(await readStoredCounters()).toBeNull();
    });

    test("shuts the client down", async () => {
      await setSharing(false);

      expect(usage.getActiveClientCount()).toBe(0);
    });

    test("discards counts that are still loading", async () => {
      await restartStores();

      await Promise.all([loadCounters(), setSharing(false)]);

      expect(getCounters()).toEqual(NO_COUNTERS);
    });

    test("cancels a request that has not started", async () => {
      const client = usage.createClient.mock.results[0].value;
      client.isOnline = async () => {
        await setSharing(false);
        return true;
      };

      await sendDueCounts();

      expect(usage.posts).toEqual([]);
    });
  });
});
