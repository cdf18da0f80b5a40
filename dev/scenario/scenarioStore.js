import { create } from "zustand";
import { parseScenario, serializeScenario } from "./scenarioSchema";

export const useScenario = create(() => parseScenario(""));

export const getScenario = useScenario.getState;

export function loadScenario() {
  useScenario.setState(parseScenario(window.location.search), true);
}

/** Applies `changes` at once and writes them to the URL, so that they survive a reload. */
export function updateScenario(changes) {
  const query = serializeScenario({ ...getScenario(), ...changes });
  useScenario.setState(parseScenario(query), true);
  window.history.replaceState(window.history.state, "", query);
}

/** Calls `listener(value)` whenever the parameter changes. Returns the unsubscribe function. */
export function subscribeToParameter(name, listener) {
  return useScenario.subscribe((scenario, previousScenario) => {
    if (scenario[name] !== previousScenario[name]) listener(scenario[name]);
  });
}
