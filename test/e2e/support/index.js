export { expect } from "@playwright/test";
export { getControls, longPress, tapControl, tapControls } from "./controls";
export { test } from "./fixtures";
export { drag, getCenter, pinch, restFinger, rotate } from "./gestures";
export {
  getDeviceEvents,
  openApp,
  pressBack,
  reloadApp,
  updateScenario,
  waitForCamera,
} from "./preview";
