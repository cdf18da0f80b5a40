import { subHours } from "date-fns/subHours";
import {
  enterDigits,
  expireSession,
  getCorrectAnswer,
  openGate,
  openParentArea,
  typeDigits,
} from "../../e2e/support/parentArea";
import { createPinRecord, TEST_PIN } from "../../support/gateFixtures";

const PIN_SCENARIO = { records: { gate: createPinRecord() } };

function createResetScenario(elapsedHours) {
  const pinResetRequestedAt = subHours(Date.now(), elapsedHours).toISOString();
  return { records: { gate: createPinRecord({ pinResetRequestedAt }) } };
}

async function typeCorrectAnswer(page) {
  await openGate(page);
  await typeDigits(page, await getCorrectAnswer(page));
}

async function enterWrongAnswer(page) {
  await openGate(page);
  await enterDigits(page, 1);
}

export const states = [
  { name: "gate-problem", prepare: typeCorrectAnswer },
  { name: "gate-problem-large-text", scenario: { textScale: 2 }, prepare: typeCorrectAnswer },
  { name: "gate-wrong-answer", prepare: enterWrongAnswer },
  {
    name: "gate-lockout",
    scenario: { records: { gate: createPinRecord({ failedAttemptCount: 2 }) } },
    prepare: enterWrongAnswer,
  },
  {
    name: "gate-expired-session",
    async prepare(page) {
      await openParentArea(page, "Turn timer");
      await expireSession(page);
    },
  },
  {
    name: "gate-pin",
    scenario: PIN_SCENARIO,
    async prepare(page) {
      await openParentArea(page);
      await typeDigits(page, TEST_PIN.slice(0, 2));
    },
  },
  {
    name: "gate-pin-forgotten",
    scenario: PIN_SCENARIO,
    prepare: (page) => openParentArea(page, "Forgot PIN"),
  },
  { name: "gate-pin-reset-pending", scenario: createResetScenario(1), prepare: openParentArea },
  {
    name: "gate-pin-reset-cancelled",
    scenario: createResetScenario(1),
    async prepare(page) {
      await openParentArea(page);
      await enterDigits(page, TEST_PIN);
    },
  },
  { name: "gate-pin-reset-completed", scenario: createResetScenario(25), prepare: openParentArea },
].map((state) => ({ ...state, audience: "parent" }));
