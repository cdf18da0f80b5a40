import { createStore } from "zustand/vanilla";

function createTurn(turnMinutes) {
  return { startedAt: new Date().toISOString(), remainingSec: turnMinutes * 60, state: "running" };
}

/** Holds the current turn in memory. A change of `turnMinutes` starts a new turn. */
export function createTurnStore(settingsStore) {
  const getTurnMinutes = () => settingsStore.getState().settings.turnMinutes;

  const store = createStore((set, get) => ({
    ...createTurn(getTurnMinutes()),

    startTurn() {
      set(createTurn(getTurnMinutes()));
    },

    subtractSecond() {
      const remainingSec = Math.max(get().remainingSec - 1, 0);
      set({ remainingSec, state: remainingSec === 0 ? "ended" : "running" });
    },
  }));

  settingsStore.subscribe(({ settings }, previousState) => {
    if (settings.turnMinutes !== previousState.settings.turnMinutes) store.getState().startTurn();
  });

  return store;
}
