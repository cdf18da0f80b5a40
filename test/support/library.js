import { screen } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";
import { SHARD_KEY_PREFIX } from "../../app/storage/mediaShards";
import { getItemIds } from "../../app/utils/mediaItems";
import { compareNewestFirst } from "../../app/utils/mediaOrder";
import { openParentArea } from "./parentArea";
import { press, renderApp, runAndSettle } from "./renderApp";

/** Starts the app with the options of `renderApp`, and opens a row of the parent home. */
export async function renderParentScreen(rowName, appOptions) {
  const services = await renderApp(appOptions);
  await openParentArea(rowName);
  return services;
}

/** Returns the records in the key-value store, newest first. */
export function getStoredItems({ keyValueStore }) {
  return Object.keys(keyValueStore.getEntries())
    .filter((key) => key.startsWith(SHARD_KEY_PREFIX))
    .flatMap(keyValueStore.getJson)
    .sort(compareNewestFirst);
}

export function getStoredRemovedIds(services) {
  return getItemIds(getStoredItems(services).filter((item) => item.deletedAt !== null));
}

export function getTiles() {
  return screen.queryAllByTestId("media-tile");
}

export async function pressTiles(...indexes) {
  for (const index of indexes) await press(getTiles()[index]);
}

export async function returnToForegroundAfterDays({ system }, dayCount) {
  await runAndSettle(() => system.setAppState("background"));
  jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);
  await runAndSettle(() => system.setAppState("active"));
}

/** Keeps the next call of the fake `operation` pending, until the returned function is called. */
export function suspendNextCall(operation) {
  const runOperation = operation.getMockImplementation();
  let resume;
  const suspension = new Promise((resolve) => {
    resume = resolve;
  });
  operation.mockImplementationOnce((...args) => suspension.then(() => runOperation(...args)));
  return () => runAndSettle(resume);
}
