import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { createFakeServices } from "../../test/fakes/createFakeServices";
import { createGateStore, selectHasPin } from "./gateStore";
import { createSettingsStore } from "./settingsStore";

const PIN = "0482";
const WRONG_PIN = "1111";

let services;
let store;

/** Creates new stores on the stored data, as a launch does, and opens the gate. */
async function restartGate() {
  await jest.advanceTimersByTimeAsync(0);
  const settingsStore = createSettingsStore(services);
  await settingsStore.getState().loadSettings();
  store = createGateStore(services, settingsStore);
  await store.getState().loadGate();
}

const shiftClock = (offsetMs) => jest.setSystemTime(Date.now() + offsetMs);
const submitCorrectAnswer = () => store.getState().submitAnswer(store.getState().problem.answer);
const submitPin = (digits) => store.getState().submitPin(digits);

function submitWrongAnswers(count) {
  for (let index = 0; index < count; index += 1) store.getState().submitAnswer(0);
}

async function submitWrongPins(count) {
  for (let index = 0; index < count; index += 1) await submitPin(WRONG_PIN);
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  await restartGate();
});

describe("gate lockout", () => {
  test("rejects a correct answer", () => {
    submitWrongAnswers(3);

    expect(submitCorrectAnswer()).toBe("rejected");
  });

  test("does not count failures from before a correct answer", () => {
    submitWrongAnswers(2);
    submitCorrectAnswer();
    submitWrongAnswers(2);

    expect(store.getState().lockoutRemainingSec).toBe(0);
  });

  test("counts failures from before a restart", async () => {
    submitWrongAnswers(2);
    await restartGate();
    submitWrongAnswers(1);

    expect(store.getState().lockoutRemainingSec).toBe(30);
  });

  test("continues after a restart", async () => {
    submitWrongAnswers(3);
    shiftClock(10_000);
    await restartGate();

    expect(store.getState().lockoutRemainingSec).toBe(20);
  });

  test("ends 30 s after the clock moves backwards", () => {
    submitWrongAnswers(3);
    shiftClock(-millisecondsInDay);
    store.getState().refreshLockout();
    shiftClock(30_000);
    store.getState().refreshLockout();

    expect(submitCorrectAnswer()).toBe("accepted");
  });

  test("starts when writes fail", async () => {
    services.keyValueStore.setFailing("setItem");
    submitWrongAnswers(2);
    await store.getState().loadGate();
    submitWrongAnswers(1);

    expect(store.getState().lockoutRemainingSec).toBe(30);
  });
});

test("loadGate treats a record of invalid JSON as empty", async () => {
  services.keyValueStore.setText("gate", "{");
  await restartGate();

  expect(submitCorrectAnswer()).toBe("accepted");
});

describe("parent PIN in the gate store", () => {
  beforeEach(async () => {
    await store.getState().savePin(PIN);
    await restartGate();
  });

  test("is stored only as a salt and a SHA-256 hash", () => {
    expect(services.keyValueStore.getJson("gate").pin).toEqual({
      salt: expect.stringMatching(/^[\da-f-]{36}$/),
      hash: expect.stringMatching(/^[\da-f]{64}$/),
    });
  });

  test("has a different hash each time the same digits are saved", async () => {
    const firstHash = services.keyValueStore.getJson("gate").pin.hash;
    await store.getState().savePin(PIN);

    expect(services.keyValueStore.getJson("gate").pin.hash).not.toBe(firstHash);
  });

  test("keeps its failed attempts after a restart and a correct answer", async () => {
    await submitWrongPins(2);
    await restartGate();
    submitCorrectAnswer();
    await submitWrongPins(1);

    expect(store.getState().lockoutRemainingSec).toBe(30);
  });

  test("is rejected during a lockout", async () => {
    await submitWrongPins(3);

    expect(await submitPin(PIN)).toBe("rejected");
  });

  test("is accepted when writes fail", async () => {
    services.keyValueStore.setFailing("setItem");

    expect(await submitPin(PIN)).toBe("accepted");
  });

  test("is unchanged when savePin fails", async () => {
    services.keyValueStore.setFailing("setItem");
    await expect(store.getState().savePin(WRONG_PIN)).rejects.toThrow();

    expect(await submitPin(PIN)).toBe("accepted");
  });

  test("is kept when another field of its record is invalid", async () => {
    const record = services.keyValueStore.getJson("gate");
    services.keyValueStore.setJson("gate", { ...record, failedAttemptCount: "many" });
    await restartGate();

    expect(selectHasPin(store.getState())).toBe(true);
  });

  describe("after requestPinReset", () => {
    beforeEach(() => store.getState().requestPinReset());

    test.each([
      ["pinRequired", millisecondsInDay - 1],
      ["pinResetCompleted", millisecondsInDay],
    ])("a correct answer returns %s at %i ms", async (expectedResult, elapsedMs) => {
      shiftClock(elapsedMs);
      await restartGate();

      expect(submitCorrectAnswer()).toBe(expectedResult);
    });

    test("the correct PIN cancels the reset", async () => {
      await submitPin(PIN);
      shiftClock(millisecondsInDay);
      await restartGate();

      expect(submitCorrectAnswer()).toBe("pinRequired");
    });

    test("a wrong PIN does not cancel the reset", async () => {
      await submitWrongPins(1);
      shiftClock(millisecondsInDay);

      expect(submitCorrectAnswer()).toBe("pinResetCompleted");
    });

    test("the reset completes 24 hours after the clock moves backwards", async () => {
      shiftClock(-1000 * millisecondsInHour);
      await restartGate();
      shiftClock(millisecondsInDay);

      expect(submitCorrectAnswer()).toBe("pinResetCompleted");
    });
  });
});
