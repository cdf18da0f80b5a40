import { fireEvent, screen } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createFakeServices } from "../fakes/createFakeServices";
import { createSamplePhoto } from "../fakes/sampleMedia";
import { openViewer } from "./gallery";
import { createMediaItem, seedMediaItems } from "./mediaFixtures";
import { advanceTime, press, renderApp, runAndSettle } from "./renderApp";
import { getStoredItems } from "./storedItems";

// This stage shows the sample photo at 300×400 pt, with its top left at PHOTO_ORIGIN.
const STAGE_LAYOUT = { x: 0, y: 0, width: 390, height: 424 };
const PHOTO_ORIGIN = { x: 45, y: 12 };
const FRAME_MS = 16;
const TRANSITION_MS = 500;

const HANDLER_NAMES = {
  down: "onTouchesDown",
  move: "onTouchesMove",
  up: "onTouchesUp",
  cancel: "onTouchesCancelled",
};

/** Goes from the Viewer to the Editor, and lays its stage out if the photo loads. */
export async function pressEdit() {
  await press("Edit");
  const stage = screen.queryByTestId("editor-stage");
  if (!stage) return;
  await runAndSettle(() => fireEvent(stage, "layout", { nativeEvent: { layout: STAGE_LAYOUT } }));
  await advanceTime(TRANSITION_MS);
}

/** Starts the app with decodable `items` and the stored `records`, and views the newest item. */
export async function renderViewer({ items = [createMediaItem()], records = {}, settings } = {}) {
  const services = createFakeServices();
  seedMediaItems(services, items, { fileBytes: createSamplePhoto().bytes });
  Object.entries(records).forEach(([key, value]) => services.keyValueStore.setJson(key, value));
  await renderApp({ services, settings });
  await openViewer();
  return services;
}

/** Like `renderViewer`, then opens the Editor. */
export async function renderEditor(options) {
  const services = await renderViewer(options);
  await pressEdit();
  return services;
}

/** Sends one touch, in pt from the photo's top left, to the canvas gesture. */
export function dispatchTouch({ phase, id, x, y }) {
  // gesture-handler's fireGestureHandler cannot send touch events.
  const handleEvent = getByGestureTestId("editor-canvas").handlers[HANDLER_NAMES[phase]];
  handleEvent({ changedTouches: [{ id, x: x + PHOTO_ORIGIN.x, y: y + PHOTO_ORIGIN.y }] });
}

/** Dispatches `touches`, one each frame. */
export async function sendTouches(touches) {
  for (const touch of touches) {
    await runAndSettle(() => dispatchTouch(touch));
    await advanceTime(FRAME_MS);
  }
}

/** Presses each of the Editor's controls in `names`, a frame apart. */
export async function pressControls(...names) {
  for (const name of names) {
    await press(name);
    await advanceTime(FRAME_MS);
  }
}

/** Presses `name` and waits for the save that it starts. */
export async function saveEdit(name = "Save") {
  await press(name);
  await advanceTime(TRANSITION_MS);
}

export function getNewestRecipe(services) {
  const newestItem = getStoredItems(services).at(-1);
  return services.keyValueStore.getJson(`recipe:${newestItem.id}`);
}
