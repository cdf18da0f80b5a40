import { getControls, tapControl, tapControls } from "../../e2e/support";
import { baseConfig } from "../../e2e/support/baseConfig";
import {
  getCorrectAnswer,
  openGate,
  openParentArea,
  typeDigits,
} from "../../e2e/support/parentArea";

export const audience = "parent";

export const flows = [
  {
    name: "a parent's first visit",
    scenario: { os: "android", usageUrl: "none", mailAccount: false },
    async run(page, inspectState) {
      await openParentArea(page);
      await inspectState("home-first-visit");

      await tapControl(page, "Show me how");
      await inspectState("notes-android");

      await tapControls(page, "Back", "Usage sharing");
      await inspectState("usage-unavailable");

      await tapControls(page, "Back", "Privacy & support");
      await inspectState("privacy");

      await tapControl(page, "Licences");
      await inspectState("licences");

      await tapControl(page, "Fluent Emoji");
      await inspectState("licence-text");

      await tapControls(page, "Back", "Back", "Contact support");
      await inspectState("support");

      await tapControl(page, "Continue in mail");
      await inspectState("support-errors");

      await tapControl(page, "Idea");
      await getControls(page, "Message").fill("Could there be more dinosaur stickers?");
      await tapControls(page, "Continue in mail", "Done");
      await inspectState("support-no-mail-account");

      await tapControl(page, "Clear draft");
      await inspectState("support-discard");
    },
  },
  {
    name: "a parent's settings",
    scenario: {
      items: 48,
      removed: 14,
      // Sharing is available with any address. Offline, nothing is sent to it.
      usageUrl: baseConfig.use.baseURL,
      offline: true,
      settings: {
        parentTipsDismissed: true,
        turnMinutes: 5,
        budgetBytes: 250_000_000,
        usageSharing: true,
      },
      records: {
        usageCounters: {
          periodStart: "2027-01-06",
          counts: { photo_taken: 12, filter_applied: 4 },
        },
      },
    },
    async run(page, inspectState) {
      await openParentArea(page);
      await inspectState("home");

      await tapControl(page, "Turn timer");
      await inspectState("turn-timer");

      await tapControls(page, "Back", "Sounds and voice");
      await inspectState("sounds");

      await tapControls(page, "Sounds", "Voice");
      await inspectState("sounds-off");

      await tapControls(page, "Back", "Usage sharing");
      await inspectState("usage-pending");

      await tapControl(page, "Share usage counts");
      await inspectState("usage-off");

      await tapControls(page, "Back", "Notes");
      await inspectState("notes-ios");
    },
  },
  {
    name: "the parent area at 200% text size",
    scenario: {
      textScale: 2,
      items: 60,
      burst: 24,
      usageUrl: baseConfig.use.baseURL,
      offline: true,
    },
    async run(page, inspectState) {
      await openGate(page);
      await typeDigits(page, await getCorrectAnswer(page));
      await inspectState("large-text-gate");

      await tapControl(page, "Enter");
      await inspectState("large-text-home");

      await tapControl(page, "Manage media");
      await inspectState("large-text-manage-media");

      await tapControls(page, "Back", "Storage and cleanup");
      await inspectState("large-text-storage");

      await tapControls(page, "Back", "Turn timer", "5 min");
      await inspectState("large-text-turn-timer");

      await tapControls(page, "Back", "Sounds and voice", "Voice");
      await inspectState("large-text-sounds");

      await tapControls(page, "Back", "Usage sharing", "Share usage counts");
      await inspectState("large-text-usage");

      await tapControls(page, "Back", "Privacy & support", "Contact support", "Continue in mail");
      await inspectState("large-text-support");
    },
  },
];
