import * as fc from "fast-check";
import { createGateProblem } from "./gateProblem";

const RUN_OPTIONS = { numRuns: 500 };

const problems = fc
  .tuple(fc.nat(), fc.nat(), fc.nat())
  .map(([...offsets]) =>
    createGateProblem((min, max) => min + (offsets.pop() % (max - min + 1)), null),
  );

function assertForOperation(operation, assertProblem) {
  const property = fc.property(problems, (problem) => {
    fc.pre(problem.operation === operation);
    assertProblem(problem);
  });
  fc.assert(property, RUN_OPTIONS);
}

describe("createGateProblem", () => {
  test.each([
    ["addition", (left, right) => left + right],
    ["subtraction", (left, right) => left - right],
    ["multiplication", (left, right) => left * right],
  ])("returns the correct answer for %s", (operation, computeAnswer) => {
    assertForOperation(operation, ({ left, right, answer }) => {
      expect(answer).toBe(computeAnswer(left, right));
    });
  });

  test.each(["addition", "subtraction"])(
    "keeps the operands and the answer of %s from 10 to 99",
    (operation) => {
      assertForOperation(operation, ({ left, right, answer }) => {
        expect(Math.min(left, right, answer)).toBeGreaterThanOrEqual(10);
        expect(Math.max(left, right, answer)).toBeLessThanOrEqual(99);
      });
    },
  );

  test("keeps the factors of multiplication from 3 to 12", () => {
    assertForOperation("multiplication", ({ left, right }) => {
      expect(Math.min(left, right)).toBeGreaterThanOrEqual(3);
      expect(Math.max(left, right)).toBeLessThanOrEqual(12);
    });
  });

  test("never repeats previousProblem, even with a constant random source", () => {
    fc.assert(
      fc.property(fc.nat(), (offset) => {
        const getConstantInteger = (min, max) => min + (offset % (max - min + 1));
        const previousProblem = createGateProblem(getConstantInteger, null);

        expect(createGateProblem(getConstantInteger, previousProblem)).not.toEqual(previousProblem);
      }),
      RUN_OPTIONS,
    );
  });
});
