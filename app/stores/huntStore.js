import { createStore } from "zustand/vanilla";

export function createHuntStore() {
  return createStore(() => ({}));
}
