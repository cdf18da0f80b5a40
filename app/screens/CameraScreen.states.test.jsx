import { screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createFakeServices } from "../../test/fakes/createFakeServices";
import { renderAppWithFreeBytes, renderAppWithPermissions } from "../../test/support/camera";
import { delayNextCall } from "../../test/support/delayNextCall";
import { getTiles } from "../../test/support/gallery";
import { createMediaItems } from "../../test/support/mediaFixtures";
import { solveGate } from "../../test/support/parentArea";
import { advanceTime, press, renderApp, runAndSettle } from "../../test/support/renderApp";
import { getStoredItems } from "../../test/support/storedItems";

describe("camera permission", () => {
  test("is not requested before Ask a grown-up is pressed", async () => {
    const { permissions } = await renderAppWithPermissions({ camera: "undetermined" });

    expect(permissions.request).not.toHaveBeenCalled();
  });

  test("is followed by the microphone prompt once granted", async () => {
    const { permissions } = await renderAppWithPermissions({
      camera: "undetermined",
      microphone: "undetermined",
    });

    await press("Ask a grown-up");

    expect(permissions.request.mock.calls).toEqual([["camera"], ["microphone"]]);
  });

  test("leads to the settings guidance once refused", async () => {
    const { permissions } = await renderAppWithPermissions({ camera: "undetermined" });
    permissions.setPromptResult("camera", "denied");

    await press("Ask a grown-up");

    expect(screen.getByLabelText("Open settings")).toBeOnTheScreen();
  });

  test("granted in the system settings opens the Camera without a prompt", async () => {
    const { permissions, system } = await renderAppWithPermissions({ camera: "denied" });

    await runAndSettle(() => system.setAppState("background"));
    permissions.setStatus("camera", "granted");
    await runAndSettle(() => system.setAppState("active"));

    expect(screen.getByLabelText("Take photo")).toBeEnabled();
    expect(permissions.request).not.toHaveBeenCalled();
  });
});

describe("the camera session", () => {
  test("disables the shutter while starting", async () => {
    const services = createFakeServices();
    services.camera.delayNext("startup");

    await renderApp({ services });

    expect(screen.getByLabelText("Take photo")).toBeDisabled();
  });

  test("can be retried after a failure", async () => {
    const services = createFakeServices();
    services.camera.failNext("startup");
    await renderApp({ services });

    await press("Try again");

    expect(screen.getByLabelText("Take photo")).toBeEnabled();
  });

  test("ends while another screen has focus", async () => {
    const { camera } = await renderApp();

    await press("Gallery");

    expect(camera.getProps()).toBeNull();
  });
});

describe("free space", () => {
  test("of exactly 200 MB allows capture", async () => {
    await renderAppWithFreeBytes(200_000_000);

    expect(screen.getByLabelText("Take photo")).toBeEnabled();
  });

  test("under 200 MB replaces the shutter with a card", async () => {
    await renderAppWithFreeBytes(199_999_999);

    expect(screen.getByText("Ask a grown-up to make space")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Take photo")).not.toBeOnTheScreen();
  });

  test("under 200 MB leaves the Gallery working", async () => {
    await renderAppWithFreeBytes(0, { items: createMediaItems(2) });

    await press("Gallery");

    expect(getTiles()).toHaveLength(2);
  });

  test("under 200 MB leads through the gate to Storage", async () => {
    await renderAppWithFreeBytes(0);

    await press("Make space");
    await solveGate();

    expect(screen.getByLabelText("Run cleanup now")).toBeOnTheScreen();
  });

  test("is measured again while the Camera is open", async () => {
    const { files } = await renderAppWithFreeBytes(0);

    files.setFreeBytes(1_000_000_000);
    await advanceTime(5000);

    expect(screen.getByLabelText("Take photo")).toBeEnabled();
  });
});

describe("a failed write", () => {
  async function failCapture() {
    const services = await renderApp();
    services.keyValueStore.setItem.mockRejectedValueOnce(new Error("Disk full"));
    await press("Take photo");
    return services;
  }

  test("shows the retry message instead of a celebration", async () => {
    const { haptics } = await failCapture();

    expect(screen.getByText("Oops! That one didn’t save")).toBeOnTheScreen();
    expect(haptics.playSuccess).not.toHaveBeenCalled();
  });

  test("that ends on another screen is shown on return to the Camera", async () => {
    const { files, system } = await renderApp();
    const resumeStoring = delayNextCall(files.moveToDocuments);
    files.setFailing("moveToDocuments");
    await press("Take photo");
    await press("Gallery");
    await runAndSettle(resumeStoring);

    await runAndSettle(system.pressBack);

    expect(screen.getByText("Oops! That one didn’t save")).toBeOnTheScreen();
  });

  test("leaves no partial file", async () => {
    const { files } = await failCapture();

    expect([...files.getDocumentPaths(), ...files.getTemporaryUris()]).toEqual([]);
  });

  test("allows a new capture after Try again", async () => {
    const services = await failCapture();

    await press("Try again");
    await press("Take photo");

    expect(getStoredItems(services)).toHaveLength(1);
  });
});

describe("the gear", () => {
  test("opens the gate after a long press", async () => {
    await renderApp();

    await runAndSettle(() => fireGestureHandler(getByGestureTestId("parent-gear")));

    expect(screen.getByTestId("gate-problem")).toBeOnTheScreen();
  });

  test("shows a dot after a scheduled cleanup", async () => {
    await renderApp({ settings: { unseenCleanupCount: 3 } });

    expect(screen.getByTestId("gear-notice-dot")).toBeOnTheScreen();
  });
});
