import { screen } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";
import parentStrings from "../../app/locales/en/parent.json";
import COUNTER_KEYS from "../../server/usageCounterKeys.json";
import { createFakeServices } from "../fakes/createFakeServices";
import { createFakeUsageService } from "../fakes/usageClient";
import { pressEdit, renderViewer } from "../support/editor";
import { openParentArea, skipTime } from "../support/parentArea";
import { advanceTime, press, renderApp, restartApp, runAndSettle } from "../support/renderApp";

const SWITCH_NAME = "Share usage counts";
// Longer than a transition and the shortest recording.
const PRESS_INTERVAL_MS = 1500;

async function pressEach(...controlNames) {
  for (const controlName of controlNames) {
    await press(controlName);
    await advanceTime(PRESS_INTERVAL_MS);
  }
}

async function returnFromBackground({ system }) {
  await runAndSettle(() => system.setAppState("background"));
  await runAndSettle(() => system.setAppState("active"));
}

/** Captures, stars, edits, plays a slideshow and exports, then returns to the app 2 days later. */
async function runAppTour(settings) {
  const services = await renderViewer({ settings });
  await pressEach("Star");
  await pressEdit();
  await pressEach("Sunny", "Save", "Back", "Slideshow", "Slideshow, playing", "Camera");
  await pressEach("Take photo", "Video mode", "Start recording", "Stop recording");
  await openParentArea("Usage sharing", "Back", "Privacy & support", "Back");
  await pressEach("Review", "Save to Photos");
  await skipTime(2 * millisecondsInDay);
  await returnFromBackground(services);
  return services;
}

describe("acceptance 11: with usage sharing off, the app makes no request", () => {
  test("a tour of the app creates no client, request or stored count", async () => {
    const fetchSpy = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("fetch: blocked"));

    const { keyValueStore, usage } = await runAppTour();

    expect(usage.createClient).not.toHaveBeenCalled();
    expect(fetchSpy).not.toHaveBeenCalled();
    expect(keyValueStore.getJson("usageCounters")).toBeNull();
  });

  test("the same tour with sharing on sends one request", async () => {
    const { usage } = await runAppTour({ usageSharing: true });

    expect(usage.posts.map((post) => post.counts)).toEqual([
      {
        item_starred: 1,
        edit_saved: 1,
        filter_applied: 1,
        slideshow_played: 1,
        photo_taken: 1,
        video_recorded: 1,
        item_saved_to_library: 1,
      },
    ]);
  });

  test("counts from before switching off are not sent after a restart", async () => {
    const services = await renderApp({ settings: { usageSharing: true } });
    await pressEach("Take photo");
    await openParentArea("Usage sharing", SWITCH_NAME);
    await returnFromBackground(services);

    const restartedServices = await restartApp(services);

    expect(services.usage.posts).toEqual([]);
    expect(restartedServices.usage.createClient).not.toHaveBeenCalled();
  });
});

describe("Usage sharing screen", () => {
  test("is off by default", async () => {
    await renderApp();

    await openParentArea("Usage sharing");

    expect(screen.getByRole("switch", { name: SWITCH_NAME })).not.toBeChecked();
  });

  test("has a label for exactly the keys that the server accepts", () => {
    expect(Object.keys(parentStrings.usage.counters)).toEqual(COUNTER_KEYS);
  });

  test("shows no pending count for a photo from before switching on", async () => {
    await renderApp();
    await pressEach("Take photo");

    await openParentArea("Usage sharing", SWITCH_NAME);

    expect(screen.getByText("Nothing is waiting")).toBeOnTheScreen();
  });

  test("shows the pending counts exactly as they are then sent", async () => {
    const services = await renderApp({ settings: { usageSharing: true } });
    await pressEach("Take photo", "Take photo");
    await openParentArea("Usage sharing");
    const displayedBody = JSON.parse(screen.getByTestId("pending-counts").props.children);

    await returnFromBackground(services);

    expect(displayedBody.counts).toEqual({ photo_taken: 2 });
    expect(services.usage.posts).toEqual([displayedBody]);
  });

  test("has no switch in a build without a server address", async () => {
    const usage = createFakeUsageService({ isAvailable: false });
    await renderApp({ services: createFakeServices({ usage }) });

    await openParentArea("Usage sharing");

    expect(screen.getByText("Sharing is unavailable")).toBeOnTheScreen();
    expect(screen.queryByRole("switch")).toBeNull();
  });
});
