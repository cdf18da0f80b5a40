import { expect, tapControl, updateScenario, waitForCamera } from "../../e2e/support";

const SCENARIO = { items: 6, settings: { turnMinutes: 5 } };

export const states = [
  { name: "camera-photo", scenario: SCENARIO, prepare: waitForCamera },
  { name: "camera-first-launch", prepare: waitForCamera },
  {
    name: "camera-sideways",
    scenario: { items: 6, rotation: 90, scene: "meadow", settings: { timerSec: 3 } },
    prepare: (page) => tapControl(page, /^Zoom/),
  },
  {
    name: "camera-countdown",
    scenario: { scene: "dandelion", settings: { timerSec: 10 } },
    prepare: (page) => tapControl(page, "Take photo"),
  },
  {
    name: "camera-celebration",
    scenario: SCENARIO,
    async prepare(page) {
      await tapControl(page, "Take photo");
      await expect(page.getByTestId("confetti")).toBeVisible();
    },
  },
  {
    name: "camera-video-muted",
    scenario: { microphonePermission: "denied", scene: "stream" },
    prepare: (page) => tapControl(page, "Video mode"),
  },
  {
    name: "camera-recording",
    scenario: { scene: "stream" },
    async prepare(page) {
      await tapControl(page, "Video mode");
      await tapControl(page, "Start recording");
      await expect(page.getByRole("timer")).not.toHaveText("0:00");
    },
  },
  { name: "camera-gear-hint", prepare: (page) => tapControl(page, "Parent area") },
  { name: "camera-starting", scenario: { cameraStart: "slow" } },
  {
    name: "camera-failed",
    scenario: { cameraStart: "failing" },
    prepare: (page) => expect(page.getByText("Try again")).toBeVisible(),
  },
  { name: "camera-permission", scenario: { cameraPermission: "undetermined" } },
  {
    name: "camera-permission-denied",
    scenario: { cameraPermission: "denied", os: "android", items: 6 },
  },
  { name: "camera-low-space", scenario: { freeMb: 120 } },
  {
    name: "camera-write-failed",
    async prepare(page) {
      await updateScenario(page, { writes: "failing" });
      await tapControl(page, "Take photo");
      await expect(page.getByRole("dialog")).toBeVisible();
    },
  },
  {
    name: "camera-turn-ended",
    scenario: { items: 6, settings: { turnMinutes: 2 } },
    async prepare(page) {
      await page.clock.install();
      await page.reload();
      await waitForCamera(page);
      for (let elapsedSec = 0; elapsedSec < 120; elapsedSec += 1)
        await page.clock.fastForward(1000);
      await expect(page.getByRole("button", { name: "Start my turn" })).toBeEnabled();
    },
  },
  { name: "camera-newer-data", scenario: { newerSchema: true } },
].map((state) => ({ audience: "child", ...state }));
