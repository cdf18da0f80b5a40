import { subHours } from "date-fns/subHours";
import { getControls, longPress, tapControl, tapControls, updateScenario } from "../../e2e/support";
import {
  enterDigits,
  expireSession,
  getCorrectAnswer,
  openParentArea,
  typeDigits,
} from "../../e2e/support/parentArea";
import { createPinRecord, TEST_PIN } from "../../support/gateFixtures";

const WRONG_ANSWER = 1;
const OVERDUE_RESET_REQUESTED_AT = subHours(Date.now(), 25).toISOString();

export const audience = "parent";

export const flows = [
  {
    name: "the arithmetic gate",
    scenario: { recordReads: "failing" },
    async run(page, inspectState) {
      await longPress(page, page.getByTestId("parent-gear"), getControls(page, "Try again"));
      await inspectState("load-failed");

      await updateScenario(page, { recordReads: "normal" });
      await tapControl(page, "Try again");
      await typeDigits(page, await getCorrectAnswer(page));
      await inspectState("problem");

      await tapControl(page, "Enter");
      await getControls(page, "Manage media").waitFor();
      await inspectState("settings-load-failed");

      await expireSession(page);
      await inspectState("expired-session");

      await enterDigits(page, WRONG_ANSWER);
      await inspectState("wrong-answer");

      await enterDigits(page, WRONG_ANSWER);
      await enterDigits(page, WRONG_ANSWER);
      await page.getByRole("timer").waitFor();
      await inspectState("lockout");
    },
  },
  {
    name: "a parent PIN",
    scenario: { records: { gate: createPinRecord() } },
    async run(page, inspectState) {
      await openParentArea(page);
      await typeDigits(page, TEST_PIN.slice(0, 2));
      await inspectState("pin");

      await tapControl(page, "Forgot PIN");
      await inspectState("pin-forgotten");

      await tapControl(page, /^Remove PIN in/);
      await inspectState("pin-reset-pending");

      await enterDigits(page, TEST_PIN.slice(2));
      await inspectState("pin-reset-cancelled");

      await tapControls(page, "Continue", "Parent PIN");
      await inspectState("pin-on");

      await tapControl(page, "Remove PIN");
      await inspectState("pin-removal");
    },
  },
  {
    name: "a completed PIN reset",
    scenario: {
      records: { gate: createPinRecord({ pinResetRequestedAt: OVERDUE_RESET_REQUESTED_AT }) },
    },
    async run(page, inspectState) {
      await openParentArea(page);
      await inspectState("pin-reset-completed");

      await tapControls(page, "Continue", "Parent PIN");
      await inspectState("pin-off");

      await tapControl(page, "Set a PIN");
      await inspectState("pin-setup");
    },
  },
];
