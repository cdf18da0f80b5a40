import { createRepeatedTapFilter } from "./repeatedTap";

const TAP = { x: 100, y: 100, isRepeatable: false };
const REPEATABLE_TAP = { ...TAP, isRepeatable: true };

function isSecondTapAccepted({ firstTap = TAP, secondTap = TAP, delayMs = 200 }) {
  jest.useFakeTimers();
  const acceptTap = createRepeatedTapFilter();
  acceptTap(firstTap);
  jest.advanceTimersByTime(delayMs);
  return acceptTap(secondTap);
}

describe("createRepeatedTapFilter", () => {
  test("rejects a quick second tap nearby", () => {
    expect(isSecondTapAccepted({ secondTap: { ...TAP, x: 130 } })).toBe(false);
  });

  test("accepts a second tap after 400 ms", () => {
    expect(isSecondTapAccepted({ delayMs: 400 })).toBe(true);
  });

  test("accepts a quick second tap elsewhere", () => {
    expect(isSecondTapAccepted({ secondTap: { ...TAP, x: 160 } })).toBe(true);
  });

  test("accepts quick taps on a repeatable control", () => {
    expect(isSecondTapAccepted({ firstTap: REPEATABLE_TAP, secondTap: REPEATABLE_TAP })).toBe(true);
  });

  test("rejects a repeat that lands on a repeatable control of the next screen", () => {
    expect(isSecondTapAccepted({ secondTap: REPEATABLE_TAP })).toBe(false);
  });
});
