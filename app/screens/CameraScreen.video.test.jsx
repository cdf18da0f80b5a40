import { screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { renderAppWithPermissions, startRecording } from "../../test/support/camera";
import { advanceTime, press, renderApp, runAndSettle } from "../../test/support/renderApp";
import { getStoredItems } from "../../test/support/storedItems";

describe("a recording", () => {
  test("shows the elapsed time", async () => {
    await renderApp();

    await startRecording(3000);

    expect(screen.getByLabelText("Recording, 0:03")).toBeOnTheScreen();
  });

  test("stops and is saved at the 60 s cap", async () => {
    const services = await renderApp();

    await startRecording(60_000);

    expect(getStoredItems(services)).toMatchObject([{ kind: "video", durationSec: 60 }]);
  });

  test("lasts at least 1 s when it is stopped at once", async () => {
    const services = await renderApp();

    await startRecording();
    await press("Stop recording");
    await advanceTime(2000);

    expect(getStoredItems(services)[0].durationSec).toBeGreaterThanOrEqual(1);
  });

  test("is not restarted by a double tap on Stop", async () => {
    const { camera } = await renderApp();
    const tapShutter = () => runAndSettle(() => fireGestureHandler(getByGestureTestId("shutter")));
    await startRecording(2000);

    await tapShutter();
    await advanceTime(200);
    await tapShutter();

    expect(camera.isRecording()).toBe(false);
  });

  test("is not ended by the stop of the previous one", async () => {
    const { camera } = await renderApp();
    await startRecording(2000);
    await press("Stop recording");

    await press("Start recording");
    await advanceTime(3000);

    expect(camera.isRecording()).toBe(true);
  });

  test.each(["inactive", "background"])(
    "stops and is saved when the app becomes %s",
    async (appState) => {
      const services = await renderApp();
      await startRecording(3000);

      await runAndSettle(() => services.system.setAppState(appState));

      expect(getStoredItems(services)).toMatchObject([{ kind: "video", durationSec: 3 }]);
    },
  );

  test("keeps the screen awake until it ends", async () => {
    const { keepAwake } = await renderApp();

    await startRecording(2000);
    expect(keepAwake.isActive()).toBe(true);

    await press("Stop recording");
    expect(keepAwake.isActive()).toBe(false);
  });

  test("leaves only the zoom chip and the stop button", async () => {
    await renderApp();

    await startRecording();

    const labels = screen
      .getAllByRole(/button|radio|switch/)
      .map((control) => control.props["aria-label"]);
    expect(labels).toEqual(["Zoom, 1 times", "Stop recording"]);
  });
});

describe("the microphone", () => {
  test("is attached once it is allowed", async () => {
    const { camera } = await renderApp();

    await press("Video mode");

    expect(camera.getProps().isMuted).toBe(false);
  });

  test("is requested on entering video mode while undetermined", async () => {
    const { permissions } = await renderAppWithPermissions({ microphone: "undetermined" });

    await press("Video mode");

    expect(permissions.request.mock.calls).toEqual([["microphone"]]);
  });

  test("shows a muted badge when denied", async () => {
    await renderAppWithPermissions({ microphone: "denied" });

    await press("Video mode");

    expect(screen.getByLabelText("No sound")).toBeOnTheScreen();
  });

  test("is left out of the recording when denied", async () => {
    const services = await renderAppWithPermissions({ microphone: "denied" });

    await startRecording(2000);
    await press("Stop recording");

    expect(getStoredItems(services)).toMatchObject([{ kind: "video", isMuted: true }]);
  });
});
