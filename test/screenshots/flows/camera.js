import {
  getControls,
  tapControl,
  tapControls,
  updateScenario,
  waitForCamera,
} from "../../e2e/support";

const TURN_SEC = 120;

export const audience = "child";

export const flows = [
  {
    name: "the first launch",
    scenario: { cameraPermission: "undetermined", cameraStart: "pending" },
    async run(page, inspectState) {
      await inspectState("permission");

      await tapControls(page, "Ask a grown-up", "Allow");
      await inspectState("starting");

      await updateScenario(page, { cameraStart: "failing" });
      await getControls(page, "Try again").waitFor();
      await inspectState("failed");

      await updateScenario(page, { cameraStart: "normal" });
      await tapControl(page, "Try again");
      await waitForCamera(page);
      await inspectState("first-launch");

      await tapControl(page, "Parent area");
      await inspectState("gear-hint");

      await updateScenario(page, { freeMb: 120 });
      await getControls(page, "Make space").waitFor();
      await inspectState("low-space");

      await updateScenario(page, { cameraStart: "crashing" });
      await page.getByText("got dizzy").waitFor();
      await inspectState("crash");
    },
  },
  {
    name: "photo mode",
    scenario: { items: 6, settings: { turnMinutes: 5 } },
    async run(page, inspectState) {
      await waitForCamera(page);
      await inspectState("photo");

      await tapControl(page, "Take photo");
      await page.getByTestId("confetti").waitFor();
      await inspectState("celebration");

      await updateScenario(page, { writes: "failing" });
      await tapControl(page, "Take photo");
      await page.getByRole("dialog").waitFor();
      await inspectState("write-failed");

      await updateScenario(page, { writes: "normal", rotation: 90, scene: "meadow" });
      await tapControls(page, "Try again", /^Timer/, /^Zoom/);
      await inspectState("sideways");

      await updateScenario(page, { rotation: 0, scene: "dandelion" });
      await tapControls(page, /^Timer/, /^Zoom/, "Take photo");
      await inspectState("countdown");
    },
  },
  {
    name: "video mode",
    scenario: { items: 6, os: "android", scene: "stream", microphonePermission: "denied" },
    async run(page, inspectState) {
      await tapControl(page, "Video mode");
      await inspectState("video-muted");

      await tapControl(page, "Start recording");
      await page.getByRole("timer").filter({ hasNotText: "0:00" }).waitFor();
      await inspectState("recording");

      await updateScenario(page, { appState: "background", cameraPermission: "denied" });
      await page.getByRole("timer").waitFor({ state: "hidden" });
      await updateScenario(page, { appState: "active" });
      await getControls(page, "Open settings").waitFor();
      await inspectState("permission-denied");
    },
  },
  {
    name: "the end of a turn",
    scenario: { items: 6, settings: { turnMinutes: TURN_SEC / 60 } },
    async run(page, inspectState) {
      await page.clock.install();
      await page.reload();
      await waitForCamera(page);
      for (let elapsedSec = 0; elapsedSec < TURN_SEC; elapsedSec += 1) {
        await page.clock.fastForward(1000);
      }
      await page.getByRole("button", { name: "Start my turn", disabled: false }).waitFor();
      await inspectState("turn-ended");
    },
  },
  {
    name: "data from a newer release",
    scenario: { newerSchema: true },
    run: (_page, inspectState) => inspectState("newer-data"),
  },
];
