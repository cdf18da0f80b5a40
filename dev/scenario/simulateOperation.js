import { getScenario, subscribeToParameter } from "./scenarioStore";

const SLOW_OPERATION_MS = 30_000;

function waitForParameterChange(parameterName, timeoutMs) {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = subscribeToParameter(parameterName, finishWaiting);

    function finishWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/** Delays while the scenario parameter is "slow", and rejects when it is "failing". */
export async function simulateOperation(parameterName) {
  if (getScenario()[parameterName] === "slow") {
    await waitForParameterChange(parameterName, SLOW_OPERATION_MS);
  }
  if (getScenario()[parameterName] === "failing") {
    throw new Error(`Simulated failure: ${parameterName}=failing`);
  }
}
