import { screen, within } from "@testing-library/react-native";
import { createFakeSystem } from "../fakes/system";
import { renderAppWithPermissions, startRecording } from "../support/camera";
import { getTiles } from "../support/gallery";
import { advanceTime, press, renderApp } from "../support/renderApp";
import { getStoredItems } from "../support/storedItems";

describe("acceptance 1: fresh install with the camera allowed", () => {
  test("opens on the Camera", async () => {
    await renderApp();

    expect(screen.getByTestId("camera-preview")).toBeOnTheScreen();
    expect(screen.getByLabelText("Take photo")).toBeEnabled();
  });

  test("shows the Gallery's empty state", async () => {
    await renderApp();

    await press("Gallery");

    expect(screen.getByText("Take your first photo!")).toBeOnTheScreen();
  });
});

describe("acceptance 2: camera access denied", () => {
  test.each([
    ["ios", "Switch on Camera"],
    ["android", "Tap Permissions, then Camera, then Allow"],
  ])("shows the steps for the system settings on %s", async (platform, expectedStep) => {
    await renderAppWithPermissions(
      { camera: "denied" },
      { system: createFakeSystem({ platform }) },
    );

    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
    expect(screen.getByLabelText("Open settings")).toBeOnTheScreen();
  });
});

describe("acceptance 3: timer set to 10 s", () => {
  async function startCountdown() {
    const services = await renderApp();
    await press("Timer, off");
    await press("Timer, 3 seconds");
    await press("Take photo");
    return services;
  }

  test("counts down from 10", async () => {
    await startCountdown();
    expect(screen.getByTestId("countdown")).toHaveTextContent("10");

    await advanceTime(3000);

    expect(screen.getByTestId("countdown")).toHaveTextContent("7");
  });

  test("captures nothing before the countdown ends", async () => {
    const { camera } = await startCountdown();

    await advanceTime(9900);

    expect(camera.takePhoto).not.toHaveBeenCalled();
  });

  test("celebrates when the countdown ends", async () => {
    const { haptics } = await startCountdown();

    await advanceTime(10_000);

    expect(screen.getByTestId("confetti")).toBeOnTheScreen();
    expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test("adds one photo to the Gallery", async () => {
    await startCountdown();

    await advanceTime(10_000);
    await press("Gallery");

    expect(getTiles()).toHaveLength(1);
  });
});

describe("acceptance 4: a 5 s recording", () => {
  test("appears in the Gallery with a play badge and its duration", async () => {
    await renderApp();

    await startRecording(5000);
    await press("Stop recording");
    await press("Gallery");

    expect(within(screen.getByTestId("video-badge")).getByText("0:05")).toBeOnTheScreen();
  });
});

describe("acceptance 10: turn timer at 2 min", () => {
  async function runCameraFor(durationMs) {
    const services = await renderApp({ settings: { turnMinutes: 2 } });
    await advanceTime(durationMs);
    return services;
  }

  test("leaves the shutter available until the turn ends", async () => {
    await runCameraFor(119_000);

    expect(screen.getByLabelText("Take photo")).toBeEnabled();
  });

  test("replaces the shutter with the turn overlay after 2 min", async () => {
    await runCameraFor(120_000);

    expect(screen.getByText("Next friend’s turn!")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Take photo")).not.toBeOnTheScreen();
  });

  test("captures again after Start my turn", async () => {
    const services = await runCameraFor(122_000);

    await press("Start my turn");
    await press("Take photo");

    expect(getStoredItems(services)).toHaveLength(1);
  });
});
