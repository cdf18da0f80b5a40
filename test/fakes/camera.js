import { createElement, useEffect, useEffectEvent, useImperativeHandle } from "react";
import { createSamplePhoto, createSampleVideo } from "./sampleMedia";

const MIN_RECORDING_MS = 1000;

/**
 * A camera that rejects whatever a phone rejects. `takePhoto`, `recordVideo` and `stopRecording`
 * are the functions of the Preview's ref. An `operation` is "startup", "photo" or "recording".
 */
export function createFakeCamera({ files, permissions }) {
  const injectedOutcomes = new Map();
  let previewProps = null;
  let mountCount = 0;
  let isMounted = false;
  let isReady = false;
  let rejectCapture = null;
  let endRecording = null;

  /** Returns the promise that delayNext or failNext injected for `operation`, if any. */
  function consumeInjectedOutcome(operation) {
    const createOutcome = injectedOutcomes.get(operation);
    injectedOutcomes.delete(operation);
    return createOutcome?.();
  }

  function startSession({ onReady, onError }) {
    if (isMounted) throw new Error("Preview: another Preview is already mounted");
    isMounted = true;
    mountCount += 1;

    const sessionNumber = mountCount;
    const isCurrentSession = () => isMounted && sessionNumber === mountCount;
    function reportReady() {
      if (!isCurrentSession()) return;
      isReady = true;
      onReady();
    }

    const outcome = consumeInjectedOutcome("startup");
    if (outcome) outcome.then(reportReady, (error) => isCurrentSession() && onError(error));
    else reportReady();
  }

  function stopSession() {
    isMounted = false;
    isReady = false;
    rejectCapture?.(new Error("Preview unmounted during a capture"));
  }

  async function runCapture(capture) {
    if (!isReady) throw new Error("Capture started before onReady");
    if (rejectCapture) throw new Error("Capture started while another capture is pending");
    try {
      const file = await new Promise((resolve, reject) => {
        rejectCapture = reject;
        capture().then(resolve, reject);
      });
      return files.addTemporaryFile(file);
    } finally {
      rejectCapture = null;
      endRecording?.();
    }
  }

  async function capturePhoto() {
    await consumeInjectedOutcome("photo");
    return createSamplePhoto();
  }

  /** Resolves with the elapsed milliseconds when the recording ends. */
  function waitForRecordingEnd(maxDurationSec) {
    const startedAtMs = Date.now();
    return new Promise((resolve) => {
      const timeoutId = setTimeout(() => endRecording(), maxDurationSec * 1000);
      endRecording = () => {
        endRecording = null;
        clearTimeout(timeoutId);
        resolve(Date.now() - startedAtMs);
      };
    });
  }

  async function captureVideo({ maxDurationSec }) {
    if (previewProps.mode !== "video") throw new Error('recordVideo: mode is not "video"');
    if (!previewProps.isMuted && !permissions.isGranted("microphone")) {
      throw new Error("recordVideo: isMuted is false without the microphone permission");
    }
    const [elapsedMs] = await Promise.all([
      waitForRecordingEnd(maxDurationSec),
      consumeInjectedOutcome("recording"),
    ]);
    if (elapsedMs < MIN_RECORDING_MS) {
      throw new Error(`recordVideo: stopped after ${elapsedMs} ms with no valid data`);
    }
    return createSampleVideo(elapsedMs / 1000);
  }

  const previewHandle = {
    takePhoto: jest.fn(() => runCapture(capturePhoto)),
    recordVideo: jest.fn((options) => runCapture(() => captureVideo(options))),
    stopRecording: jest.fn(() => endRecording?.()),
  };

  function setPreviewProps(props) {
    const isReconfigured =
      props.facing !== previewProps?.facing || props.mode !== previewProps?.mode;
    if (isReconfigured) rejectCapture?.(new Error("facing or mode changed during a capture"));
    previewProps = props;
  }

  function Preview({ ref, onReady, onError, ...props }) {
    const reportReady = useEffectEvent(() => onReady());
    const reportError = useEffectEvent((error) => onError(error));

    useImperativeHandle(ref, () => previewHandle, []);
    useEffect(() => setPreviewProps(props));
    useEffect(() => {
      startSession({ onReady: () => reportReady(), onError: (error) => reportError(error) });
      return stopSession;
    }, []);

    return createElement("View", { testID: "camera-preview" });
  }

  return {
    Preview,
    ...previewHandle,

    /** Returns the props of the mounted Preview, or null. */
    getProps: () => (isMounted ? previewProps : null),
    /** Returns how many times a Preview has mounted. */
    getMountCount: () => mountCount,
    isRecording: () => endRecording !== null,

    /** Keeps the next `operation` pending until the returned function is called. */
    delayNext(operation) {
      let resume;
      const outcome = new Promise((resolve) => (resume = resolve));
      injectedOutcomes.set(operation, () => outcome);
      return resume;
    },
    failNext(operation) {
      injectedOutcomes.set(operation, () => Promise.reject(new Error(`${operation} failed`)));
    },
  };
}
