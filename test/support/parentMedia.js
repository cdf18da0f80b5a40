import { millisecondsInDay } from "date-fns/constants";
import { getItemIds } from "../../app/utils/mediaItems";
import { getTiles } from "./gallery";
import { createMediaItems } from "./mediaFixtures";
import { openParentArea } from "./parentArea";
import { press, renderApp, runAndSettle } from "./renderApp";
import { getStoredItems } from "./storedItems";

/** Starts the app with the options of `renderApp`, and opens a row of the parent home. */
export async function renderParentScreen(rowName, appOptions) {
  const services = await renderApp(appOptions);
  await openParentArea(rowName);
  return services;
}

/** Returns the ids of the stored records that have a `deletedAt`, newest first. */
export function getStoredRemovedIds(services) {
  return getItemIds(getStoredItems(services).filter((item) => item.deletedAt !== null)).reverse();
}

export async function pressTiles(...indexes) {
  for (const index of indexes) await press(getTiles()[index]);
}

export async function returnToForegroundAfterDays({ system }, dayCount) {
  await runAndSettle(() => system.setAppState("background"));
  jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);
  await runAndSettle(() => system.setAppState("active"));
}

/** Starts the app with two items that a daily cleanup removes once they are 7 days old. */
export function renderAppBeforeCleanup() {
  const settings = { cleanupSchedule: "daily", cleanupAgeDays: 7 };
  return renderApp({ items: createMediaItems(2), settings });
}
