import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { App } from "../../app/App";
import { i18n } from "../../app/locales/i18n";
import { DEFAULT_SETTINGS } from "../../app/utils/settings";
import { createFakeServices } from "../fakes/createFakeServices";
import { seedMediaItems } from "./mediaFixtures";

// React commits at the end of each act(), so long waits are split to let effects start new timers.
const TIME_STEP_MS = 250;

// The preset's mock never calls back.
View.prototype.measure = (callback) => callback(0, 0, 130, 130, 0, 0);

// i18next would show the key in place of the text. A console error fails the test.
i18n.options.parseMissingKeyHandler = (key) => console.error(`No text for key "${key}"`);
i18n.options.missingInterpolationHandler = (text) => console.error(`Missing value in "${text}"`);

/** Advances the fake clock by `durationMs` and settles pending promises. */
export async function advanceTime(durationMs = 0) {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, TIME_STEP_MS);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

/** Calls `action`, such as a control of a fake, and settles the updates that follow. */
export async function runAndSettle(action) {
  await act(async () => {
    action();
  });
  await advanceTime();
}

/** Starts the whole app under fake timers, with `items` and `settings` stored. Returns `services`. */
export async function renderApp({ services = createFakeServices(), items, settings } = {}) {
  jest.useFakeTimers({ now: Date.now() });
  if (items) seedMediaItems(services, items);
  if (settings) services.keyValueStore.setJson("settings", { ...DEFAULT_SETTINGS, ...settings });

  render(<App services={services} />);
  // The first pass completes start-up; the second, the effects of the first screen.
  await advanceTime();
  await advanceTime(TIME_STEP_MS);
  return services;
}

/** Unmounts the app and starts it again on the same stored data. Returns the new `services`. */
export function restartApp({ crypto, files, keyValueStore, permissions }) {
  screen.unmount();
  return renderApp({ services: createFakeServices({ crypto, files, keyValueStore, permissions }) });
}

/** Activates `target`, an element or the accessible name of one, as a screen reader does. */
export async function press(target) {
  const isName = typeof target === "string" || target instanceof RegExp;
  const element = isName ? screen.getByLabelText(target) : target;
  await runAndSettle(() => fireEvent(element, "accessibilityTap"));
}
