import { capturePhoto, startRecording } from "./capture";

const NOT_READY_ERROR = Object.assign(new Error("Camera is not ready yet"), {
  code: "ERR_CAMERA_OUTPUT_NOT_READY",
});

let cameraView;

beforeEach(() => {
  jest.useFakeTimers();
  cameraView = {
    takePictureAsync: jest.fn(async () => ({ uri: "file:///cache/Camera/1.jpg" })),
    recordAsync: jest.fn(async () => ({ uri: "file:///cache/Camera/1.mov" })),
    stopRecording: jest.fn(),
  };
});
afterEach(() => jest.useRealTimers());

/** Settles as `promise` does, once every timer has run. */
async function settleAfterTimers(promise) {
  await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return promise;
}

describe("capturePhoto", () => {
  test("captures silently with EXIF data", async () => {
    const photo = await capturePhoto(cameraView);

    expect(photo).toEqual({ uri: "file:///cache/Camera/1.jpg", extension: "jpg" });
    expect(cameraView.takePictureAsync.mock.calls).toEqual([
      [{ quality: 0.85, exif: true, shutterSound: false }],
    ]);
  });

  test("rejects a result without a uri", async () => {
    cameraView.takePictureAsync.mockResolvedValue({ width: 3024, height: 4032 });

    await expect(capturePhoto(cameraView)).rejects.toThrow("without a uri");
  });

  test("rejects when the capture never settles", async () => {
    cameraView.takePictureAsync.mockReturnValue(new Promise(() => {}));

    await expect(settleAfterTimers(capturePhoto(cameraView))).rejects.toThrow("within 10000 ms");
  });
});

describe("startRecording", () => {
  test("records H.264 up to maxDurationSec", async () => {
    await startRecording(cameraView, 60).result;

    expect(cameraView.recordAsync.mock.calls).toEqual([[{ maxDuration: 60, codec: "avc1" }]]);
  });

  test.each(["mov", "mp4"])("keeps the %s extension", async (extension) => {
    const uri = `file:///app.glowbug/cache/Camera/1.${extension}`;
    cameraView.recordAsync.mockResolvedValue({ uri });

    expect(await startRecording(cameraView, 60).result).toEqual({ uri, extension });
  });

  test("retries while the output is not ready", async () => {
    cameraView.recordAsync.mockRejectedValueOnce(NOT_READY_ERROR);

    const video = await settleAfterTimers(startRecording(cameraView, 60).result);

    expect(video.uri).toBe("file:///cache/Camera/1.mov");
  });

  test("rejects after 10 attempts", async () => {
    cameraView.recordAsync.mockRejectedValue(NOT_READY_ERROR);

    const { result } = startRecording(cameraView, 60);

    await expect(settleAfterTimers(result)).rejects.toBe(NOT_READY_ERROR);
    expect(cameraView.recordAsync).toHaveBeenCalledTimes(10);
  });

  test("does not retry another error", async () => {
    cameraView.recordAsync.mockRejectedValueOnce(new Error("Disk full"));

    await expect(startRecording(cameraView, 60).result).rejects.toThrow("Disk full");
  });

  test("does not retry after stop", async () => {
    cameraView.recordAsync.mockRejectedValueOnce(NOT_READY_ERROR);
    const { result, stop } = startRecording(cameraView, 60);

    stop();

    await expect(settleAfterTimers(result)).rejects.toThrow("stopped before the camera was ready");
  });
});
