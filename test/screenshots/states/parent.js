import { getControls, tapControl } from "../../e2e/support";
import { baseConfig } from "../../e2e/support/baseConfig";
import { enterDigits, openParentArea } from "../../e2e/support/parentArea";
import { createPinRecord, TEST_PIN } from "../../support/gateFixtures";

const SUPPORT_PATH = ["Privacy & support", "Contact support"];
const LICENCES_PATH = ["Privacy & support", "Licences"];
const LARGE_TEXT_SCENARIO = { textScale: 2 };
const PIN_SCENARIO = { records: { gate: createPinRecord() } };
// Sharing is available with any address. Offline, nothing is sent to it.
const USAGE_SCENARIO = { usageUrl: baseConfig.use.baseURL, offline: true };
const PENDING_COUNTS_SCENARIO = {
  ...USAGE_SCENARIO,
  settings: { usageSharing: true },
  records: {
    usageCounters: { periodStart: "2027-01-06", counts: { photo_taken: 12, filter_applied: 4 } },
  },
};

/** Returns the state that tapping `controlNames` after the gate reaches. */
function createState(name, controlNames, scenario) {
  return { name, scenario, prepare: (page) => openParentArea(page, ...controlNames) };
}

async function openPinScreen(page) {
  await openParentArea(page);
  await enterDigits(page, TEST_PIN);
  await tapControl(page, "Parent PIN");
}

async function completeSupportForm(page, finalControlName) {
  await openParentArea(page, ...SUPPORT_PATH, "Idea");
  await getControls(page, "Message").fill("Could there be more dinosaur stickers?");
  await tapControl(page, finalControlName);
}

export const states = [
  createState("parent-home", [], {
    items: 48,
    removed: 14,
    settings: { parentTipsDismissed: true, turnMinutes: 5, budgetBytes: 250_000_000 },
  }),
  createState("parent-home-first-visit", []),
  createState("parent-home-large-text", [], LARGE_TEXT_SCENARIO),
  createState("parent-turn-timer", ["Turn timer", "5 min"]),
  createState("parent-turn-timer-large-text", ["Turn timer", "5 min"], LARGE_TEXT_SCENARIO),
  createState("parent-sounds", ["Sounds and voice"]),
  createState("parent-sounds-off", ["Sounds and voice", "Sounds", "Voice"]),
  createState("parent-sounds-large-text", ["Sounds and voice", "Voice"], LARGE_TEXT_SCENARIO),
  createState("parent-pin-off", ["Parent PIN"]),
  createState("parent-pin-setup", ["Parent PIN", "Set a PIN"]),
  { name: "parent-pin-on", scenario: PIN_SCENARIO, prepare: openPinScreen },
  {
    name: "parent-pin-removal",
    scenario: PIN_SCENARIO,
    async prepare(page) {
      await openPinScreen(page);
      await tapControl(page, "Remove PIN");
    },
  },
  createState("parent-usage-off", ["Usage sharing"], USAGE_SCENARIO),
  createState("parent-usage-pending", ["Usage sharing"], PENDING_COUNTS_SCENARIO),
  createState("parent-usage-unavailable", ["Usage sharing"], { usageUrl: "none" }),
  createState("parent-usage-large-text", ["Usage sharing", "Share usage counts"], {
    ...USAGE_SCENARIO,
    ...LARGE_TEXT_SCENARIO,
  }),
  createState("parent-privacy", ["Privacy & support"]),
  createState("parent-support", SUPPORT_PATH),
  createState("parent-support-errors", [...SUPPORT_PATH, "Continue in mail"]),
  createState(
    "parent-support-large-text",
    [...SUPPORT_PATH, "Continue in mail"],
    LARGE_TEXT_SCENARIO,
  ),
  {
    name: "parent-support-no-mail-account",
    scenario: { mailAccount: false },
    async prepare(page) {
      await completeSupportForm(page, "Continue in mail");
      await tapControl(page, "Done");
    },
  },
  { name: "parent-support-discard", prepare: (page) => completeSupportForm(page, "Clear draft") },
  createState("parent-licences", LICENCES_PATH),
  createState("parent-licence-text", [...LICENCES_PATH, "Fluent Emoji"]),
  createState("parent-notes-ios", ["Notes"]),
  createState("parent-notes-android", ["Notes"], { os: "android" }),
].map((state) => ({ ...state, audience: "parent" }));
