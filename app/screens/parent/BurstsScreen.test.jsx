import { screen } from "@testing-library/react-native";
import { createBurstPhotos } from "../../../test/support/burstFixtures";
import { createMediaItem, getTimestampDaysAgo } from "../../../test/support/mediaFixtures";
import { openParentArea, solveGate } from "../../../test/support/parentArea";
import {
  getStoredRemovedIds,
  renderParentScreen,
  returnToForegroundAfterDays,
} from "../../../test/support/parentMedia";
import { press, renderApp } from "../../../test/support/renderApp";
import { getStoredItems } from "../../../test/support/storedItems";
import { getItemIds } from "../../utils/mediaItems";

async function renderBursts(items, settings) {
  const services = await renderParentScreen("Manage media", { items, settings });
  await press("Bursts");
  return services;
}

describe("burst review: parent home", () => {
  test("shows no card while bursts hold 19 photos", async () => {
    await renderApp({ items: createBurstPhotos(19) });

    await openParentArea();

    expect(screen.queryByText(/photos in bursts/)).toBeNull();
  });

  test("links to the count and size of each burst when they hold 20 photos", async () => {
    await renderApp({
      items: [...createBurstPhotos(15), ...createBurstPhotos(5, { ageMinutes: 10 })],
    });
    await openParentArea();
    expect(screen.getByText("20 photos in bursts")).toBeOnTheScreen();

    await press("Tidy up");

    expect(screen.getByText("15 photos · 30 MB")).toBeOnTheScreen();
    expect(screen.getByText("5 photos · 10 MB")).toBeOnTheScreen();
  });
});

describe("burst review: Keep one", () => {
  test("removes nothing without confirmation", async () => {
    const services = await renderBursts(createBurstPhotos(5));

    await press("Keep one");
    await press("Close");

    expect(getStoredRemovedIds(services)).toEqual([]);
  });

  test("moves all but the chosen photo to Recently removed", async () => {
    const photos = createBurstPhotos(5);
    const services = await renderBursts(photos);
    await press("Keep one");

    await press("Photo 2 of 5");
    await press("Keep 1, remove 4");

    expect(getStoredRemovedIds(services)).toEqual(getItemIds([photos[0], ...photos.slice(2)]));
    expect(screen.getByText("No bursts to review")).toBeOnTheScreen();
  });

  test("also keeps a favourite and the original of an edit", async () => {
    const photos = createBurstPhotos(5, { overridesByIndex: { 1: { starred: true } } });
    const services = await renderBursts([createMediaItem({ sourceId: photos[2].id }), ...photos]);
    await press("Keep one");

    await press("Photo 1 of 5");
    await press("Keep 3, remove 2");

    expect(getStoredRemovedIds(services)).toEqual(getItemIds(photos.slice(3)));
  });

  test("is reverted by Undo", async () => {
    const photos = createBurstPhotos(5);
    const services = await renderBursts(photos);
    await press("Keep one");
    await press("Keep 1, remove 4");

    await press("Undo");

    expect(getStoredItems(services)).toEqual(expect.arrayContaining(photos));
  });

  test("shows a failed write", async () => {
    const { keyValueStore } = await renderBursts(createBurstPhotos(5));
    keyValueStore.setFailing("setItem");
    await press("Keep one");

    await press("Keep 1, remove 4");

    expect(screen.getByText("Removing did not finish")).toBeOnTheScreen();
  });

  test("closes when a scheduled cleanup removes the chosen photo", async () => {
    const photos = createBurstPhotos(6, { overridesByIndex: { 5: { bytes: 3_000_000_000 } } });
    const settings = { cleanupSchedule: "daily", lastCleanupAt: getTimestampDaysAgo(0) };
    const services = await renderBursts(photos, settings);
    await press("Keep one");

    await returnToForegroundAfterDays(services, 1);
    await solveGate();

    expect(screen.queryByText("Choose the one to keep")).toBeNull();
    expect(screen.getByText("5 photos · 10 MB")).toBeOnTheScreen();
  });
});
