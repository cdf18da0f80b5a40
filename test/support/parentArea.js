import { screen } from "@testing-library/react-native";
import { solveProblemText } from "./gateProblem";
import { advanceTime, press } from "./renderApp";

export function getProblemText() {
  return screen.getByTestId("gate-problem").props.children;
}

/** Types `digits` on the gate's keypad and submits them. */
export async function enterDigits(digits) {
  for (const digit of String(digits)) await press(digit);
  await press("Enter");
}

/** Answers the problem on screen correctly. */
export function solveGate() {
  return enterDigits(solveProblemText(getProblemText()));
}

/** Goes from the Camera through the gate, then presses each of `controlNames` in order. */
export async function openParentArea(...controlNames) {
  await press("Parent area");
  await solveGate();
  for (const controlName of controlNames) await press(controlName);
}

/** Moves the clock by `offsetMs`, running timers only for the last second: one session check. */
export async function skipTime(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs - 1000);
  await advanceTime(1000);
}
