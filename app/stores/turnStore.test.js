import { createFakeKeyValueStore } from "../../test/fakes/keyValueStore";
import { createSettingsStore } from "./settingsStore";
import { createTurnStore } from "./turnStore";

async function createStartedTurn() {
  const settingsStore = createSettingsStore({ keyValueStore: createFakeKeyValueStore() });
  const turnStore = createTurnStore(settingsStore);
  const { updateSettings } = settingsStore.getState();
  await updateSettings({ turnMinutes: 2 });
  turnStore.getState().subtractSecond();
  return { turnStore, updateSettings };
}

test("changing turnMinutes resets the turn", async () => {
  const { turnStore, updateSettings } = await createStartedTurn();

  await updateSettings({ turnMinutes: 5 });

  expect(turnStore.getState()).toMatchObject({ remainingSec: 300, state: "running" });
});

test("changing another setting leaves the turn as it is", async () => {
  const { turnStore, updateSettings } = await createStartedTurn();

  await updateSettings({ timerSec: 3 });

  expect(turnStore.getState().remainingSec).toBe(119);
});
