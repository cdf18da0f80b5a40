import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { getMaxZoomFactor } from "../../../modules/camera-zoom-range";
import { getInterfaceRotation } from "../../../modules/interface-rotation";
import {
  flushPromises,
  PLATFORMS,
  setNativeAppState,
  setPlatform,
} from "../../../test/fakes/native/environment";
import { useAudioSessionLock } from "../audioSession";
import { DeviceCamera } from "./DeviceCamera";
import { rotatePhoto, rotateVideo } from "./rotateCapture";

jest.mock("expo-camera", () => ({ CameraView: "CameraView" }));
jest.mock("../../../modules/camera-zoom-range");
jest.mock("../../../modules/interface-rotation");
jest.mock("../audioSession", () => ({ useAudioSessionLock: jest.fn() }));
jest.mock("./rotateCapture", () => ({ rotatePhoto: jest.fn(), rotateVideo: jest.fn() }));

const PHOTO = { uri: "file:///cache/Camera/1.jpg", extension: "jpg" };
const VIDEO = { uri: "file:///cache/Camera/1.mp4", extension: "mp4" };

const ref = createRef();
const onReady = jest.fn();
const onError = jest.fn();
const cameraView = {
  takePictureAsync: async () => ({ uri: PHOTO.uri }),
  recordAsync: async () => ({ uri: VIDEO.uri }),
  stopRecording: jest.fn(),
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setNativeAppState("active");
  getInterfaceRotation.mockResolvedValue(0);
  getMaxZoomFactor.mockResolvedValue(16);
});
afterEach(() => jest.useRealTimers());

function createPreview(props) {
  const defaults = { facing: "back", mode: "photo", zoomFactor: 1, isMuted: false };
  return <DeviceCamera ref={ref} onReady={onReady} onError={onError} {...defaults} {...props} />;
}

async function renderPreview(props) {
  render(createPreview(props), { createNodeMock: () => cameraView });
  await flushPromises();
}

function getCameraProps() {
  return screen.root.findByType("CameraView").props;
}

describe.each(PLATFORMS)("DeviceCamera on %s", (platform) => {
  beforeEach(() => setPlatform(platform));

  test("configures the camera for photos", async () => {
    await renderPreview();

    expect(getCameraProps()).toMatchObject({
      facing: "back",
      mirror: false,
      mode: "picture",
      zoom: 0,
      animateShutter: false,
      responsiveOrientationWhenOrientationLocked: true,
    });
  });

  test("configures the camera for 720p video", async () => {
    await renderPreview({ mode: "video" });

    expect(getCameraProps()).toMatchObject({
      mode: "video",
      videoQuality: "720p",
      videoBitrate: 4_000_000,
    });
  });

  test("mirrors the front camera", async () => {
    await renderPreview({ facing: "front" });

    expect(getCameraProps()).toMatchObject({ facing: "front", mirror: true });
  });

  test.each([
    { mode: "photo", isMuted: false, isAttached: false },
    { mode: "video", isMuted: true, isAttached: false },
    { mode: "video", isMuted: false, isAttached: true },
  ])("attaches the microphone only for unmuted video: %j", async ({ isAttached, ...props }) => {
    await renderPreview(props);

    expect(getCameraProps().mute).toBe(!isAttached);
    expect(useAudioSessionLock).toHaveBeenLastCalledWith(isAttached);
  });

  test("covers its container at 3:4", async () => {
    await renderPreview();

    fireEvent(screen.root, "layout", { nativeEvent: { layout: { width: 390, height: 844 } } });

    expect(getCameraProps().style).toEqual({ width: 633, height: 844 });
  });

  test("converts zoomFactor with the maximum that it reads when the zoom starts", async () => {
    await renderPreview({ facing: "front" });
    getMaxZoomFactor.mockResolvedValue(32);

    screen.rerender(createPreview({ facing: "front", zoomFactor: 2 }));
    await flushPromises();

    expect(getMaxZoomFactor.mock.calls).toEqual([["front"]]);
    expect(getCameraProps().zoom).toBeCloseTo({ ios: 1 / 5, android: 2 / 32 }[platform]);
  });

  test("stops the running recording", async () => {
    await renderPreview({ mode: "video" });
    const recording = ref.current.recordVideo({ deviceRotation: 0, maxDurationSec: 60 });

    ref.current.stopRecording();
    await recording;

    expect(cameraView.stopRecording).toHaveBeenCalledTimes(1);
  });
});

describe("DeviceCamera start-up", () => {
  beforeEach(() => renderPreview());

  test("calls onReady, and does not time out afterwards", () => {
    act(() => getCameraProps().onCameraReady());
    jest.advanceTimersByTime(10_000);

    expect(onReady).toHaveBeenCalledTimes(1);
    expect(onError).not.toHaveBeenCalled();
  });

  test("calls onError once for a mount error", () => {
    act(() => getCameraProps().onMountError({ message: "In use" }));
    jest.advanceTimersByTime(10_000);

    expect(onError.mock.calls).toEqual([[new Error("DeviceCamera: In use")]]);
  });

  test("calls onError after 10 s without an event", () => {
    jest.advanceTimersByTime(10_000);

    expect(onError.mock.calls).toEqual([[new Error("DeviceCamera: not ready within 10000 ms")]]);
  });

  test("does not time out in the background", () => {
    setNativeAppState("background");
    jest.advanceTimersByTime(60_000);

    expect(onError).not.toHaveBeenCalled();
  });
});

describe("DeviceCamera rotation correction", () => {
  async function capture(mode, orientation) {
    if (mode === "photo") await ref.current.takePhoto(orientation);
    else await ref.current.recordVideo({ ...orientation, maxDurationSec: 60 });
  }

  describe.each`
    platform     | interfaceRotation | deviceRotation | iosOrientation          | isPortraitLocked | photo  | video
    ${"ios"}     | ${0}              | ${0}           | ${"portrait"}           | ${true}          | ${0}   | ${0}
    ${"ios"}     | ${0}              | ${90}          | ${"landscapeRight"}     | ${false}         | ${0}   | ${0}
    ${"ios"}     | ${0}              | ${90}          | ${"landscapeRight"}     | ${true}          | ${270} | ${270}
    ${"ios"}     | ${0}              | ${180}         | ${"portraitUpsideDown"} | ${true}          | ${180} | ${180}
    ${"ios"}     | ${0}              | ${270}         | ${"landscapeLeft"}      | ${true}          | ${90}  | ${90}
    ${"ios"}     | ${0}              | ${90}          | ${"portrait"}           | ${false}         | ${90}  | ${90}
    ${"ios"}     | ${0}              | ${90}          | ${"portrait"}           | ${true}          | ${0}   | ${0}
    ${"ios"}     | ${270}            | ${0}           | ${"landscapeLeft"}      | ${true}          | ${0}   | ${0}
    ${"ios"}     | ${270}            | ${0}           | ${null}                 | ${false}         | ${270} | ${270}
    ${"android"} | ${0}              | ${0}           | ${null}                 | ${false}         | ${0}   | ${0}
    ${"android"} | ${0}              | ${90}          | ${null}                 | ${false}         | ${0}   | ${90}
    ${"android"} | ${0}              | ${90}          | ${null}                 | ${true}          | ${270} | ${0}
    ${"android"} | ${90}             | ${0}           | ${null}                 | ${false}         | ${0}   | ${0}
    ${"android"} | ${90}             | ${270}         | ${null}                 | ${false}         | ${0}   | ${270}
  `(
    "$platform, interface $interfaceRotation, device $deviceRotation, $iosOrientation, locked $isPortraitLocked",
    ({ platform, interfaceRotation, iosOrientation, photo, video, ...orientation }) => {
      test.each([
        ["photo", photo, rotatePhoto, PHOTO],
        ["video", video, rotateVideo, VIDEO],
      ])("rotates a %s by %i degrees", async (mode, degrees, rotateFile, file) => {
        setPlatform(platform);
        getInterfaceRotation.mockResolvedValue(interfaceRotation);
        await renderPreview({ mode });
        if (iosOrientation) {
          getCameraProps().onResponsiveOrientationChanged({ orientation: iosOrientation });
        }

        await capture(mode, orientation);

        expect(rotateFile).toHaveBeenCalledWith(file, degrees);
      });
    },
  );

  test("rotates an Android video when the interface has turned since the camera was bound", async () => {
    setPlatform("android");
    await renderPreview({ mode: "video" });
    getInterfaceRotation.mockResolvedValue(90);

    await capture("video", { deviceRotation: 0, isPortraitLocked: false });

    expect(rotateVideo).toHaveBeenCalledWith(VIDEO, 90);
  });
});
