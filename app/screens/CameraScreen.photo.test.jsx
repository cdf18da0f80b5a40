import { screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createFakeServices } from "../../test/fakes/createFakeServices";
import { delayNextCall } from "../../test/support/delayNextCall";
import { getTiles } from "../../test/support/gallery";
import { createMediaItems } from "../../test/support/mediaFixtures";
import {
  advanceTime,
  press,
  renderApp,
  restartApp,
  runAndSettle,
} from "../../test/support/renderApp";
import { getStoredItems } from "../../test/support/storedItems";

describe("taking photos", () => {
  test("100 presses in 30 s store 100 items in capture order", async () => {
    const services = await renderApp();
    const createId = jest.spyOn(services.crypto, "createId");

    for (let pressCount = 0; pressCount < 100; pressCount += 1) {
      await press("Take photo");
      await advanceTime(300);
    }

    const expectedIds = createId.mock.results.map((result) => result.value);
    expect(expectedIds).toHaveLength(100);
    expect(getStoredItems(services).map((item) => item.id)).toEqual(expectedIds);
  });

  test("a press during a pending capture is ignored", async () => {
    const { camera } = await renderApp();
    const resumeCapture = camera.delayNext("photo");

    await press("Take photo");
    await press("Take photo");
    await runAndSettle(resumeCapture);

    expect(camera.takePhoto).toHaveBeenCalledTimes(1);
  });

  test("storing a photo does not delay the next capture", async () => {
    const { camera, files } = await renderApp();
    delayNextCall(files.moveToDocuments);

    await press("Take photo");
    await press("Take photo");

    expect(camera.takePhoto).toHaveBeenCalledTimes(2);
  });

  test("a photo taken before the records have loaded is kept with the earlier items", async () => {
    const services = createFakeServices();
    const resumeLoad = delayNextCall(services.keyValueStore.multiGet);
    await renderApp({ services, items: createMediaItems(3) });

    await press("Take photo");
    await runAndSettle(resumeLoad);

    expect(getStoredItems(services)).toHaveLength(4);
  });

  test.each(["Gallery", "Flip camera", "Video mode", "Photo hunts", "Parent area"])(
    "pressing %s right after the shutter keeps the photo",
    async (controlName) => {
      const services = await renderApp();
      const resumeCapture = services.camera.delayNext("photo");

      await press("Take photo");
      await press(controlName);
      await runAndSettle(resumeCapture);

      expect(getStoredItems(services)).toHaveLength(1);
    },
  );

  test("a photo whose thumbnail fails gets a placeholder tile", async () => {
    const { images } = await renderApp();
    images.setFailing("createResizedCopy");

    await press("Take photo");
    await press("Gallery");

    expect(getTiles()[0]).toContainElement(screen.getByTestId("thumbnail-placeholder"));
  });
});

describe("the celebration", () => {
  test("waits until the item is stored", async () => {
    const { keyValueStore } = await renderApp();
    const resumeWrite = delayNextCall(keyValueStore.setItem);

    await press("Take photo");
    expect(screen.queryByTestId("confetti")).not.toBeOnTheScreen();

    await runAndSettle(resumeWrite);
    expect(screen.getByTestId("confetti")).toBeOnTheScreen();
  });

  test("is lighter during a burst", async () => {
    await renderApp();
    await press("Take photo");
    const fullPieceCount = screen.getAllByTestId("confetti-piece").length;

    await press("Take photo");

    expect(screen.getAllByTestId("confetti-piece").length).toBeLessThan(fullPieceCount / 2);
  });
});

describe("the countdown", () => {
  async function startCountdown() {
    const services = await renderApp({ settings: { timerSec: 3 } });
    await press("Take photo");
    return services;
  }

  test.each([
    { pressAtMs: 600, expectedItemCount: 1 },
    { pressAtMs: 700, expectedItemCount: 0 },
  ])(
    "stores $expectedItemCount items after a second press at $pressAtMs ms",
    async ({ pressAtMs, expectedItemCount }) => {
      const services = await startCountdown();

      await advanceTime(pressAtMs);
      await press("Cancel countdown");
      await advanceTime(3000);

      expect(getStoredItems(services)).toHaveLength(expectedItemCount);
    },
  );

  test("is cancelled when the app goes to the background", async () => {
    const { camera, system } = await startCountdown();

    await runAndSettle(() => system.setAppState("background"));
    await advanceTime(3000);

    expect(camera.takePhoto).not.toHaveBeenCalled();
  });
});

describe("the controls", () => {
  test("facing, timer and rotate lock survive a restart", async () => {
    const services = await renderApp();
    await press("Flip camera");
    await press("Timer, off");
    await press("Rotate lock");

    const { camera } = await restartApp(services);

    expect(camera.getProps().facing).toBe("front");
    expect(screen.getByLabelText("Timer, 3 seconds")).toBeOnTheScreen();
    expect(screen.getByLabelText("Rotate lock")).toBeChecked();
  });

  test("the timer goes from 10 s to off", async () => {
    await renderApp({ settings: { timerSec: 10 } });

    await press("Timer, 10 seconds");

    expect(screen.getByLabelText("Timer, off")).toBeOnTheScreen();
  });

  test("the zoom chip sets a factor of 2", async () => {
    const { camera } = await renderApp();

    await press("Zoom, 1 times");

    expect(camera.getProps().zoomFactor).toBe(2);
  });

  test.each([
    { scale: 1.5, expectedFactor: 1.5 },
    { scale: 9, expectedFactor: 4 },
    { scale: 0.5, expectedFactor: 1 },
  ])("a pinch to $scale sets a factor of $expectedFactor", async ({ scale, expectedFactor }) => {
    const { camera } = await renderApp();

    await runAndSettle(() =>
      fireGestureHandler(getByGestureTestId("camera-pinch"), [{ scale: 1 }, { scale }]),
    );

    expect(camera.getProps().zoomFactor).toBe(expectedFactor);
  });

  test.each(["Flip camera", "Video mode"])("%s resets the zoom", async (controlName) => {
    const { camera } = await renderApp();
    await press("Zoom, 1 times");

    await press(controlName);

    expect(camera.getProps().zoomFactor).toBe(1);
  });
});

describe.each([
  { orientationLock: false, expectedRotate: "-90deg" },
  { orientationLock: true, expectedRotate: "0deg" },
])(
  "a phone held sideways, with orientationLock $orientationLock",
  ({ orientationLock, expectedRotate }) => {
    async function renderSideways() {
      const services = await renderApp({ settings: { orientationLock } });
      await runAndSettle(() => services.orientation.setDeviceRotation(90));
      return services;
    }

    test(`rotates the icons by ${expectedRotate}`, async () => {
      await renderSideways();

      expect(screen.getAllByTestId("upright-icon")[0]).toHaveStyle({
        transform: [{ rotate: expectedRotate }],
      });
    });

    test("passes the rotation and the lock to the capture", async () => {
      const { camera } = await renderSideways();

      await press("Take photo");

      expect(camera.takePhoto).toHaveBeenCalledWith({
        deviceRotation: 90,
        isPortraitLocked: orientationLock,
      });
    });
  },
);
