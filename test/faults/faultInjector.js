/**
 * "fail": the step rejects. "failAfterEffect": it takes effect, then rejects. "failRemaining": it
 * and every later step reject. "kill": neither it nor a later step runs. "killAfterEffect": it
 * takes effect, but its caller never resumes.
 */
export const FAULT_MODES = ["fail", "failAfterEffect", "failRemaining", "kill", "killAfterEffect"];

const STORAGE_STEPS = {
  files: [
    "moveToDocuments",
    "getFileInfo",
    "listFileNames",
    "deleteFile",
    "deleteTemporaryFile",
    "deleteStaleTemporaryFiles",
  ],
  keyValueStore: ["getItem", "multiGet", "getAllKeys", "setItem", "removeItem", "multiRemove"],
  images: ["createResizedCopy"],
  videos: ["createPoster"],
};

/** Stands between one simulated process and the `services` that outlive it. */
export function createFaultInjector(services) {
  let fault = null;
  let stepCount = 0;
  let isKilled = false;
  let reportKill;

  function killProcess() {
    isKilled = true;
    reportKill();
    return new Promise(() => {});
  }

  function getStepMode(stepIndex) {
    if (isKilled) return "kill";
    if (!fault || stepIndex < fault.stepIndex) return null;
    return stepIndex === fault.stepIndex || fault.mode === "failRemaining" ? fault.mode : null;
  }

  async function runStep(step) {
    const mode = getStepMode(stepCount);
    stepCount += 1;
    if (mode === null) return step();

    // The fakes take effect synchronously, and the caller never sees this step's own result.
    if (mode.endsWith("AfterEffect")) step().catch(() => {});
    if (mode.startsWith("kill")) return killProcess();
    throw new InjectedFault();
  }

  const injectedServices = { ...services };
  for (const [serviceName, operationNames] of Object.entries(STORAGE_STEPS)) {
    const service = services[serviceName];
    injectedServices[serviceName] = { ...service };
    for (const name of operationNames) {
      injectedServices[serviceName][name] = (...args) => runStep(() => service[name](...args));
    }
  }

  /** Runs `action` with `nextFault`, which is `{ mode, stepIndex }` or null. */
  async function runWithFault(nextFault, action) {
    fault = nextFault;
    stepCount = 0;
    const killSignal = new Promise((resolve) => {
      reportKill = resolve;
    });
    await Promise.race([action().catch(ignoreInjectedFault), killSignal]);
    fault = null;
    return { isKilled, wasInjected: nextFault !== null && stepCount > nextFault.stepIndex };
  }

  return { services: injectedServices, runWithFault };
}

class InjectedFault extends Error {}

export function ignoreInjectedFault(error) {
  if (!(error instanceof InjectedFault)) throw error;
}
