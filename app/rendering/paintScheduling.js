import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

/** Calls the worklet `callback` on the UI thread, after the next frame has been drawn. */
export function runAfterPaint(callback) {
  "worklet";
  requestAnimationFrame(() => requestAnimationFrame(callback));
}

/** Resolves once the UI thread has run the work scheduled so far, and has drawn the result. */
export function waitForPaint() {
  return new Promise((resolve) => {
    scheduleOnUI(() => {
      "worklet";
      runAfterPaint(() => scheduleOnRN(resolve));
    });
  });
}
