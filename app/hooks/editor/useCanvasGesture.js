import { Gesture } from "react-native-gesture-handler";

/**
 * Sends each finger to the tools' worklets as `{ phase, id, x, y, timeMs }`, relative to the photo.
 * The built-in pan and pinch average all fingers, so a resting one would distort them.
 */
export function useCanvasGesture({ photoRect, isDrawing, onBrushTouch, onStickerTouch }) {
  const dispatchTouches = (phase, event) => {
    "worklet";
    const timeMs = Date.now();
    event.changedTouches.forEach(({ id, x, y }) => {
      const touch = { phase, id, x: x - photoRect.x, y: y - photoRect.y, timeMs };
      // A finger stays with the tool that it started with, even if another finger changes tool.
      if (isDrawing || phase !== "down") onBrushTouch(touch);
      if (!isDrawing || phase !== "down") onStickerTouch(touch);
    });
  };

  return Gesture.Manual()
    .withTestId("editor-canvas")
    .onTouchesDown((event) => dispatchTouches("down", event))
    .onTouchesMove((event) => dispatchTouches("move", event))
    .onTouchesUp((event, stateManager) => {
      dispatchTouches("up", event);
      // A manual gesture does not finish by itself. Failing it cancels no other gesture.
      if (event.numberOfTouches === 0) stateManager.fail();
    })
    .onTouchesCancelled((event) => dispatchTouches("cancel", event));
}
