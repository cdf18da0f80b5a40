import { PARENT_SESSION_MS } from "../../../app/utils/gateRules";
import { solveProblemText } from "../../support/gateProblem";
import { longPress, tapControl, tapControls } from "./controls";

/** Holds the Camera's gear until the gate opens. */
export function openGate(page) {
  return longPress(page, page.getByTestId("parent-gear"), page.getByTestId("gate-problem"));
}

/** Types `digits` on the gate's keypad, without submitting them. */
export function typeDigits(page, digits) {
  return tapControls(page, ...String(digits));
}

export async function enterDigits(page, digits) {
  await typeDigits(page, digits);
  await tapControl(page, "Enter");
}

export async function getCorrectAnswer(page) {
  return solveProblemText(await page.getByTestId("gate-problem").textContent());
}

/** Answers the problem on screen correctly. */
async function solveGate(page) {
  await enterDigits(page, await getCorrectAnswer(page));
}

/** Goes from the Camera through the gate, then taps each of `controlNames` in order. */
export async function openParentArea(page, ...controlNames) {
  await openGate(page);
  await solveGate(page);
  await tapControls(page, ...controlNames);
}

/** Moves the page's clock to the end of the parent session, and waits for the gate. */
export async function expireSession(page) {
  await page.evaluate((offsetMs) => {
    const getRealTimeMs = Date.now;
    Date.now = () => getRealTimeMs() + offsetMs;
  }, PARENT_SESSION_MS);
  await page.getByTestId("gate-problem").waitFor();
}
