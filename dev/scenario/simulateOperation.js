import pTimeout from "p-timeout";
import { getScenario, subscribeToParameter } from "./scenarioStore";

const MAX_DELAY_MS_BY_MODE = { slow: 30_000, pending: Infinity };

function waitForParameterChange(parameterName) {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToParameter(parameterName, () => {
      unsubscribe();
      resolve();
    });
  });
}

/** Delays while the scenario parameter is "slow" or "pending", and rejects when it is "failing". */
export async function simulateOperation(parameterName) {
  const milliseconds = MAX_DELAY_MS_BY_MODE[getScenario()[parameterName]];
  if (milliseconds) {
    // With `message: false`, a timeout resolves.
    await pTimeout(waitForParameterChange(parameterName), { milliseconds, message: false });
  }
  if (getScenario()[parameterName] === "failing") {
    throw new Error(`Simulated failure: ${parameterName}=failing`);
  }
}
