import { createFakeKeyValueStore } from "../../test/fakes/keyValueStore";
import { isCleanupDue } from "../utils/cleanup";
import { DEFAULT_SETTINGS } from "../utils/settings";
import { createSettingsStore } from "./settingsStore";

let keyValueStore;

beforeEach(() => {
  keyValueStore = createFakeKeyValueStore();
});

async function loadStore() {
  const store = createSettingsStore({ keyValueStore });
  await store.getState().loadSettings();
  return store;
}

async function loadSettings() {
  return (await loadStore()).getState().settings;
}

describe("loadSettings", () => {
  test("starts with cleanup, the turn timer and usage sharing off", async () => {
    expect(await loadSettings()).toMatchObject({
      budgetBytes: 2_000_000_000,
      countLimit: 500,
      protectStarred: true,
      cleanupSchedule: "off",
      turnMinutes: 0,
      usageSharing: false,
    });
  });

  test("fills missing fields with their defaults", async () => {
    keyValueStore.setJson("settings", { timerSec: 3 });

    expect(await loadSettings()).toEqual({ ...DEFAULT_SETTINGS, timerSec: 3 });
  });

  test("uses all defaults when one stored value is out of range", async () => {
    keyValueStore.setJson("settings", { cleanupSchedule: "daily", countLimit: 0 });

    expect(await loadSettings()).toEqual(DEFAULT_SETTINGS);
  });

  test("makes no cleanup due when the settings cannot be read", async () => {
    keyValueStore.setJson("settings", { cleanupSchedule: "daily" });
    keyValueStore.setFailing("getItem");

    expect(isCleanupDue({ settings: await loadSettings(), nowMs: Date.now() })).toBe(false);
  });

  test("keeps a change that was made while it was reading", async () => {
    keyValueStore.setJson("settings", { countLimit: 100 });
    const store = createSettingsStore({ keyValueStore });

    await Promise.all([
      store.getState().loadSettings(),
      store.getState().updateSettings({ timerSec: 3 }),
    ]);

    expect(store.getState().settings).toMatchObject({ countLimit: 100, timerSec: 3 });
  });
});

describe("updateSettings", () => {
  test("changes the state before the write completes", async () => {
    const store = await loadStore();

    store.getState().updateSettings({ cameraFacing: "front" });

    expect(store.getState().settings.cameraFacing).toBe("front");
  });

  test("stores the change for the next launch", async () => {
    const store = await loadStore();

    expect(await store.getState().updateSettings({ turnMinutes: 5 })).toBe(true);

    expect(await loadSettings()).toEqual({ ...DEFAULT_SETTINGS, turnMinutes: 5 });
  });

  test("reports a failed write and keeps the change in the state", async () => {
    const store = await loadStore();
    keyValueStore.setFailing("setItem");

    expect(await store.getState().updateSettings({ timerSec: 10 })).toBe(false);

    expect(store.getState()).toMatchObject({ hasWriteFailed: true, settings: { timerSec: 10 } });
  });

  test("stores a failed change with the next write", async () => {
    const store = await loadStore();
    keyValueStore.setItem.mockRejectedValueOnce(new Error("Disk full"));
    await store.getState().updateSettings({ timerSec: 10 });

    await store.getState().updateSettings({ turnMinutes: 2 });

    expect(await loadSettings()).toMatchObject({ timerSec: 10, turnMinutes: 2 });
    expect(store.getState().hasWriteFailed).toBe(false);
  });

  test("keeps the stored fields that a failed load could not read", async () => {
    keyValueStore.setJson("settings", { countLimit: 2000 });
    keyValueStore.getItem.mockRejectedValueOnce(new Error("I/O error"));
    const store = await loadStore();

    await store.getState().updateSettings({ cameraFacing: "front" });

    expect(await loadSettings()).toMatchObject({ countLimit: 2000, cameraFacing: "front" });
  });

  test.each([
    { countLimit: 49 },
    { budgetBytes: 10_000_000_001 },
    { timerSec: 5 },
    { lastCleanupAt: "today" },
  ])("refuses %j", async (changes) => {
    const store = await loadStore();

    expect(await store.getState().updateSettings(changes)).toBe(false);
    expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
  });
});
