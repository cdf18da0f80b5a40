import { createStore } from "zustand/vanilla";
import { createGateRepository } from "../storage/gateRepository";
import { createGateProblem } from "../utils/gateProblem";
import { GATE_LOCKOUT_SEC, getPinResetTimeMs, MAX_FAILED_ATTEMPTS } from "../utils/gateRules";
import { logError } from "../utils/logError";

const NO_PIN = { pin: null, pinResetRequestedAt: null };

export const selectHasPin = (state) => state.record.pin !== null;

/**
 * Holds the gate's problem, lockout and PIN. Wrong answers and wrong PINs share one
 * `failedAttemptCount`, which only a lockout or passing the whole gate resets.
 */
export function createGateStore({ crypto, keyValueStore }, settingsStore) {
  const repository = createGateRepository(keyValueStore);

  const store = createStore(() => ({
    record: null,
    problem: null,
    lockoutRemainingSec: 0,
    loadGate,
    refreshLockout,
    submitAnswer,
    submitPin,
    savePin,
    removePin: () => saveRecord(NO_PIN),
    requestPinReset: () => saveRecord({ pinResetRequestedAt: new Date().toISOString() }),
  }));

  const hashPin = (digits, salt) => crypto.hashText(`${salt}:${digits}`);

  /** Applies `changes` after they are stored, and rejects when the write fails. */
  async function saveRecord(changes) {
    await repository.write({ ...store.getState().record, ...changes });
    store.setState(({ record }) => ({ record: { ...record, ...changes } }));
  }

  /** Applies `changes` even when the write fails: a parent must get in to clear a full disk. */
  function updateRecord(changes) {
    const record = { ...store.getState().record, ...changes };
    store.setState({ record });
    repository.write(record).catch(logError);
  }

  function replaceProblem() {
    const problem = createGateProblem(crypto.getRandomInteger, store.getState().problem);
    store.setState({ problem });
  }

  /** Call before any other action, each time the gate opens. Rejects on a storage error. */
  async function loadGate() {
    const record = store.getState().record ?? (await repository.read());
    store.setState({ record });
    // The clock can move backwards; a reset must never be more than its delay away.
    if (Date.parse(record.pinResetRequestedAt) > Date.now()) {
      updateRecord({ pinResetRequestedAt: new Date().toISOString() });
    }
    refreshLockout();
    replaceProblem();
  }

  function startLockout() {
    const gateLockedUntil = new Date(Date.now() + GATE_LOCKOUT_SEC * 1000).toISOString();
    settingsStore.getState().updateSettings({ gateLockedUntil });
    store.setState({ lockoutRemainingSec: GATE_LOCKOUT_SEC });
  }

  /** Recomputes `lockoutRemainingSec`, and shortens a lockout that a clock change has extended. */
  function refreshLockout() {
    const { gateLockedUntil } = settingsStore.getState().settings;
    if (gateLockedUntil === null) return;

    const remainingSec = Math.ceil((Date.parse(gateLockedUntil) - Date.now()) / 1000);
    if (remainingSec > GATE_LOCKOUT_SEC) {
      startLockout();
    } else {
      store.setState({ lockoutRemainingSec: Math.max(remainingSec, 0) });
    }
  }

  function recordFailedAttempt() {
    const failedAttemptCount = store.getState().record.failedAttemptCount + 1;
    const isLimitReached = failedAttemptCount === MAX_FAILED_ATTEMPTS;
    if (isLimitReached) startLockout();
    updateRecord({ failedAttemptCount: isLimitReached ? 0 : failedAttemptCount });
  }

  /** Returns "rejected", "pinRequired", "pinResetCompleted" or "accepted". */
  function submitAnswer(answer) {
    const { problem, record, lockoutRemainingSec } = store.getState();
    if (lockoutRemainingSec > 0) return "rejected";
    if (answer !== problem.answer) {
      recordFailedAttempt();
      replaceProblem();
      return "rejected";
    }

    const { pin, pinResetRequestedAt } = record;
    if (pinResetRequestedAt && Date.now() >= getPinResetTimeMs(pinResetRequestedAt)) {
      updateRecord({ failedAttemptCount: 0, ...NO_PIN });
      return "pinResetCompleted";
    }
    if (pin) return "pinRequired";

    updateRecord({ failedAttemptCount: 0 });
    return "accepted";
  }

  /** Resolves with "rejected", "pinResetCancelled" or "accepted". */
  async function submitPin(digits) {
    const { record, lockoutRemainingSec } = store.getState();
    if (lockoutRemainingSec > 0) return "rejected";
    if ((await hashPin(digits, record.pin.salt)) !== record.pin.hash) {
      recordFailedAttempt();
      return "rejected";
    }

    updateRecord({ failedAttemptCount: 0, pinResetRequestedAt: null });
    return record.pinResetRequestedAt ? "pinResetCancelled" : "accepted";
  }

  async function savePin(digits) {
    const salt = crypto.createId();
    await saveRecord({ pin: { salt, hash: await hashPin(digits, salt) } });
  }

  return store;
}
