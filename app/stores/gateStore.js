import { createStore } from "zustand/vanilla";

export function createGateStore() {
  return createStore(() => ({}));
}
