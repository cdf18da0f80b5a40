import { Gesture } from "react-native-gesture-handler";
import { clamp, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_ZOOM_FACTOR = 4;

/** Returns a pinch gesture that scales `zoomFactor`, in steps of 0.1 to limit re-renders. */
export function usePinchZoom(zoomFactor, onZoomChange) {
  const startFactor = useSharedValue(1);

  return Gesture.Pinch()
    .withTestId("camera-pinch")
    .onStart(() => startFactor.set(zoomFactor))
    .onUpdate((event) => {
      const factor = clamp(startFactor.get() * event.scale, 1, MAX_ZOOM_FACTOR);
      scheduleOnRN(onZoomChange, Math.round(factor * 10) / 10);
    });
}
