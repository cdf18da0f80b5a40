import { Skia } from "@shopify/react-native-skia";
import { render } from "@testing-library/react-native";
import { createFakeServices } from "./createFakeServices";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderPreview(props, services = createFakeServices()) {
  const { Preview } = services.camera;
  const { unmount } = render(
    <Preview facing="back" mode="photo" isMuted onReady={jest.fn()} {...props} />,
  );
  return { ...services, unmount };
}

describe("fake camera", () => {
  test("produces a JPEG that Skia decodes", async () => {
    const { camera, files } = renderPreview();

    const bytes = await files.readBytes((await camera.takePhoto()).uri);

    expect(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)).height()).toBe(64);
  });

  test("rejects an overlapping capture", async () => {
    const { camera } = renderPreview();
    camera.takePhoto();

    await expect(camera.takePhoto()).rejects.toThrow("another capture is pending");
  });

  test("rejects a pending capture on unmount", async () => {
    const { camera, unmount } = renderPreview();
    camera.delayNext("photo");
    const capture = camera.takePhoto();

    unmount();

    await expect(capture).rejects.toThrow("unmounted");
  });

  test("calls onError after an injected startup failure", async () => {
    const services = createFakeServices();
    const onError = jest.fn();
    services.camera.failNext("startup");

    renderPreview({ onError }, services);
    await jest.runAllTimersAsync();

    expect(onError).toHaveBeenCalledTimes(1);
  });

  test("ends a recording at maxDurationSec", async () => {
    const { camera, videos } = renderPreview({ mode: "video" });
    const recording = camera.recordVideo({ maxDurationSec: 60 });

    await jest.runAllTimersAsync();

    expect(await videos.createPoster((await recording).uri)).toMatchObject({ durationSec: 60 });
  });

  test("rejects a recording that stops within 1 s", async () => {
    const { camera } = renderPreview({ mode: "video" });
    const recording = camera.recordVideo({ maxDurationSec: 60 });

    jest.advanceTimersByTime(999);
    camera.stopRecording();

    await expect(recording).rejects.toThrow("no valid data");
  });

  test("rejects an unmuted recording without the microphone permission", async () => {
    const { camera, permissions } = renderPreview({ mode: "video", isMuted: false });
    permissions.setStatus("microphone", "denied");

    await expect(camera.recordVideo({ maxDurationSec: 60 })).rejects.toThrow("microphone");
  });
});
