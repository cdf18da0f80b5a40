import * as fc from "fast-check";
import { FAULT_MODES } from "./faultInjector";
import { MEDIA_ACTIONS } from "./mediaActions";
import { createSimulation } from "./simulation";

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 200);
const TIMEOUT_MS_PER_SEQUENCE = 300;
const ACTION_NAMES = Object.keys(MEDIA_ACTIONS);

const faultArbitrary = fc.record({
  mode: fc.constantFrom(...FAULT_MODES),
  // Most actions have few steps; a reconciliation after a kill has many.
  stepIndex: fc.oneof(fc.nat(2), fc.nat(6), fc.nat(16)),
});

const commandArbitrary = fc.record({
  actionName: fc.constantFrom(...ACTION_NAMES),
  selection: fc.array(fc.boolean(), { minLength: 8, maxLength: 8 }),
  fault: fc.option(faultArbitrary),
});

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T12:00:00Z") }));

describe.each(FAULT_MODES)("fault mode %s", (mode) => {
  test.each(ACTION_NAMES)(
    "a restart recovers from a fault at any step of %s",
    async (actionName) => {
      let stepIndex = 0;
      let simulation = await createSimulation();
      while (await simulation.runCommand({ actionName, fault: { mode, stepIndex } })) {
        await simulation.restartAndVerify();
        simulation = await createSimulation();
        stepIndex += 1;
      }
      await simulation.restartAndVerify();

      expect(stepIndex).toBeGreaterThan(0);
    },
  );
});

test(
  `a restart recovers from each of ${SEQUENCE_COUNT} random sequences of actions and faults`,
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(commandArbitrary, { minLength: 1, maxLength: 25, size: "max" }),
        async (commands) => {
          // Releases the calls that the previous sequence's fakes recorded.
          jest.clearAllMocks();
          const simulation = await createSimulation();
          for (const command of commands) await simulation.runCommand(command);
          await simulation.restartAndVerify();
        },
      ),
      { numRuns: SEQUENCE_COUNT },
    ),
  SEQUENCE_COUNT * TIMEOUT_MS_PER_SEQUENCE,
);
