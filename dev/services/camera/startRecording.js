import { createTemporaryFile } from "../fileSystem";

const FRAMES_PER_SEC = 15;

/** Records `canvas`, which `drawFrame(elapsedSec)` paints. `result` resolves with the file. */
export function startRecording(canvas, { drawFrame, maxDurationSec }) {
  const recorder = new MediaRecorder(canvas.captureStream());
  const startedAtMs = Date.now();
  const getElapsedSec = () => Math.min((Date.now() - startedAtMs) / 1000, maxDurationSec);

  const frameTimer = setInterval(() => {
    if (getElapsedSec() < maxDurationSec) drawFrame(getElapsedSec());
    else recorder.stop();
  }, 1000 / FRAMES_PER_SEC);

  const result = new Promise((resolve, reject) => {
    recorder.onerror = ({ error }) => reject(error);
    recorder.ondataavailable = ({ data }) => {
      const extension = data.type.includes("mp4") ? "mp4" : "webm";
      // The encoded duration comes out short under CPU load, so the file carries the elapsed time.
      resolve(createTemporaryFile(data, extension, { durationSec: getElapsedSec() }));
    };
  }).finally(() => clearInterval(frameTimer));

  recorder.start();
  drawFrame(0);
  return { result, stop: () => recorder.stop() };
}
