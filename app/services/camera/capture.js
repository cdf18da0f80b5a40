import pTimeout from "p-timeout";

// On Android, a capture that starts before the camera is configured never settles.
const PHOTO_TIMEOUT_MS = 10_000;

// iOS rejects with this code until a mode change has been applied, and has no event for that.
const OUTPUT_NOT_READY_CODE = "ERR_CAMERA_OUTPUT_NOT_READY";
const MAX_RECORDING_ATTEMPT_COUNT = 10;
const RETRY_DELAY_MS = 100;

function toTemporaryFile(result) {
  // iOS resolves without `uri` when it cannot write the file.
  if (!result?.uri) throw new Error("capture: the camera resolved without a uri");
  return { uri: result.uri, extension: result.uri.split(".").pop() };
}

export async function capturePhoto(cameraView) {
  // Without `exif` the file loses its capture date. The app plays its own shutter sound.
  const capture = cameraView.takePictureAsync({ quality: 0.85, exif: true, shutterSound: false });
  const result = await pTimeout(capture, {
    milliseconds: PHOTO_TIMEOUT_MS,
    message: `capturePhoto: no result within ${PHOTO_TIMEOUT_MS} ms`,
  });
  return toTemporaryFile(result);
}

/**
 * Returns `{ result, stop }`, where `result` resolves with the file when the recording ends. It has
 * no timeout: a recording that the system interrupts may resolve only when the app is resumed.
 */
export function startRecording(cameraView, maxDurationSec) {
  let isStopped = false;

  async function attemptRecording(attemptCount) {
    if (isStopped) throw new Error("startRecording: stopped before the camera was ready");
    try {
      // iOS ignores the videoBitrate prop without a `codec`.
      return await cameraView.recordAsync({ maxDuration: maxDurationSec, codec: "avc1" });
    } catch (error) {
      const canRetry =
        error.code === OUTPUT_NOT_READY_CODE && attemptCount < MAX_RECORDING_ATTEMPT_COUNT;
      if (!canRetry) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      return attemptRecording(attemptCount + 1);
    }
  }

  function stop() {
    isStopped = true;
    cameraView.stopRecording();
  }

  return { result: attemptRecording(1).then(toTemporaryFile), stop };
}
