import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../fakes/createFakeServices";
import { delayNextCall } from "../support/delayNextCall";
import { getTiles } from "../support/gallery";
import { createMediaItem, createMediaItems, getTimestampDaysAgo } from "../support/mediaFixtures";
import { openParentArea } from "../support/parentArea";
import {
  getStoredRemovedIds,
  pressTiles,
  renderParentScreen,
  returnToForegroundAfterDays,
} from "../support/parentMedia";
import { advanceTime, press, renderApp, restartApp, runAndSettle } from "../support/renderApp";
import { getStoredItems } from "../support/storedItems";

describe("acceptance 7: cleanup enforces the count limit", () => {
  test("removes the oldest unstarred item after a 51st photo", async () => {
    const items = createMediaItems(50);
    const services = await renderApp({ items, settings: { countLimit: 50, protectStarred: true } });
    await press("Take photo");
    await advanceTime(1000);
    await openParentArea("Storage and cleanup");
    expect(screen.getByText("51 of 50 items")).toBeOnTheScreen();

    await press("Run cleanup now");
    await press("Remove 1 item");
    await press("Done");

    expect(getStoredRemovedIds(services)).toEqual([items.at(-1).id]);
    expect(screen.getByText("50 of 50 items")).toBeOnTheScreen();
  });
});

describe("acceptance 8: cleanup keeps favourites that exceed the budget", () => {
  test("removes no starred item and shows the over-budget note", async () => {
    const unstarredItem = createMediaItem();
    const services = await renderParentScreen("Storage and cleanup", {
      items: [unstarredItem, ...createMediaItems(3, { starred: true, bytes: 100_000_000 })],
      settings: { budgetBytes: 250_000_000, protectStarred: true },
    });

    await press("Run cleanup now");
    await press("Remove 1 item");
    await press("Done");

    expect(getStoredRemovedIds(services)).toEqual([unstarredItem.id]);
    expect(screen.getByText("Favourites are over budget")).toBeOnTheScreen();
  });
});

describe("acceptance 9: Save to Photos", () => {
  test("adds 2 selected items to the photo library and shows their saved badges", async () => {
    const items = createMediaItems(3);
    const { files, permissions, photoLibrary } = await renderParentScreen("Manage media", {
      items,
    });
    await pressTiles(0, 2);
    expect(permissions.request).not.toHaveBeenCalledWith("photoLibrary");

    await press("Save to Photos");
    await press("Done");

    expect(permissions.request).toHaveBeenCalledWith("photoLibrary");
    expect(photoLibrary.getSavedUris()).toEqual(
      [items[2], items[0]].map((item) => files.getUri(item.filePath)),
    );
    expect(getTiles()[0]).toHaveTextContent(/Saved/);
    expect(getTiles()[1]).not.toHaveTextContent(/Saved/);
    expect(getTiles()[2]).toHaveTextContent(/Saved/);
  });

  test("saves the unsaved favourites with two presses and the permission prompt", async () => {
    const newStarredItem = createMediaItem({ starred: true });
    const savedStarredItem = createMediaItem({
      starred: true,
      savedToLibraryAt: getTimestampDaysAgo(1),
    });
    const items = [createMediaItem(), newStarredItem, savedStarredItem];
    const { files, photoLibrary } = await renderApp({ items });

    await openParentArea("Review", "Save to Photos");

    expect(photoLibrary.getSavedUris()).toEqual([files.getUri(newStarredItem.filePath)]);
  });
});

describe("scheduled cleanup", () => {
  const createOldItem = () => createMediaItem({ createdAt: getTimestampDaysAgo(100) });
  const createWeeklySettings = (elapsedDayCount) => ({
    cleanupSchedule: "weekly",
    lastCleanupAt: getTimestampDaysAgo(elapsedDayCount),
  });

  test("runs on open when the interval has passed", async () => {
    const oldItem = createOldItem();
    const items = [createMediaItem(), oldItem];

    const services = await renderApp({ items, settings: createWeeklySettings(7) });

    expect(getStoredRemovedIds(services)).toEqual([oldItem.id]);
  });

  test("runs on foreground only once the interval has passed", async () => {
    const oldItem = createOldItem();
    const services = await renderApp({ items: [oldItem], settings: createWeeklySettings(0) });

    await returnToForegroundAfterDays(services, 6);
    expect(getStoredRemovedIds(services)).toEqual([]);

    await returnToForegroundAfterDays(services, 1);
    expect(getStoredRemovedIds(services)).toEqual([oldItem.id]);
  });

  test("runs when lastCleanupAt is in the future", async () => {
    const services = await renderApp({
      items: [createOldItem()],
      settings: createWeeklySettings(-30),
    });

    expect(getStoredRemovedIds(services)).toHaveLength(1);
  });

  test("does not run with the default settings", async () => {
    const services = await renderApp({ items: [createOldItem()] });

    expect(getStoredRemovedIds(services)).toEqual([]);
  });

  test("does not run when the settings cannot be read", async () => {
    const services = createFakeServices();
    services.keyValueStore.setText("settings", '{"cleanupSchedule":"daily"');

    await renderApp({ services, items: [createOldItem()] });

    expect(getStoredRemovedIds(services)).toEqual([]);
  });

  test("waits until the records have loaded", async () => {
    const services = createFakeServices();
    const settings = createWeeklySettings(8);
    const finishLoading = delayNextCall(services.keyValueStore.multiGet);
    await renderApp({ services, items: [createOldItem()], settings });
    expect(services.keyValueStore.getJson("settings")).toMatchObject(settings);

    await runAndSettle(finishLoading);

    expect(getStoredRemovedIds(services)).toHaveLength(1);
  });

  test("erases an item 7 days after its removal while the schedule is off", async () => {
    const services = await renderApp({
      items: [createMediaItem({ deletedAt: getTimestampDaysAgo(6) })],
    });
    expect(getStoredItems(services)).toHaveLength(1);

    await returnToForegroundAfterDays(services, 1);

    expect(getStoredItems(services)).toEqual([]);
    expect(services.files.getDocumentPaths()).toEqual([]);
  });

  test("shows the removed count on the parent home, also after a restart", async () => {
    const items = [createOldItem(), createOldItem()];
    await restartApp(await renderApp({ items, settings: createWeeklySettings(8) }));

    await openParentArea();

    expect(screen.getByText("2 items removed")).toBeOnTheScreen();
  });

  test("says so when the removed items have since been erased", async () => {
    const services = await renderApp({
      items: [createOldItem()],
      settings: createWeeklySettings(8),
    });
    await returnToForegroundAfterDays(services, 8);

    await openParentArea();

    expect(screen.getByText(/1 has since been erased for good/)).toBeOnTheScreen();
  });

  test("does not run when a system prompt closes", async () => {
    const services = await renderApp({
      items: [createOldItem()],
      settings: createWeeklySettings(6),
    });

    await runAndSettle(() => services.system.setAppState("inactive"));
    jest.setSystemTime(Date.parse(getTimestampDaysAgo(-1)));
    await runAndSettle(() => services.system.setAppState("active"));

    expect(getStoredRemovedIds(services)).toEqual([]);
  });

  test("clears the notice when its card opens Recently removed", async () => {
    await renderApp({ items: [createOldItem()], settings: createWeeklySettings(8) });

    await openParentArea("View");
    expect(getTiles()).toHaveLength(1);
    await press("Back");

    expect(screen.queryByText("By automatic cleanup")).toBeNull();
    await press("Close");
    expect(screen.queryByTestId("gear-notice-dot")).toBeNull();
  });
});

describe.each([
  { rowName: "Manage media", loadedText: "Save to Photos" },
  { rowName: "Storage and cleanup", loadedText: "Run cleanup now" },
  { rowName: "Recently removed", loadedText: "Nothing removed recently" },
])("$rowName before the records have loaded", ({ rowName, loadedText }) => {
  test("shows a loading indicator, then its content", async () => {
    const services = createFakeServices();
    const finishLoading = delayNextCall(services.keyValueStore.multiGet);
    await renderParentScreen(rowName, { services, items: createMediaItems(1) });
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();

    await runAndSettle(finishLoading);

    expect(screen.getByText(loadedText)).toBeOnTheScreen();
  });

  test("shows a failed load, and retries it", async () => {
    const services = createFakeServices();
    services.keyValueStore.setFailing("multiGet");
    await renderParentScreen(rowName, { services, items: createMediaItems(1) });
    expect(screen.getByText("The gallery did not load")).toBeOnTheScreen();

    services.keyValueStore.setFailing("multiGet", false);
    await press("Try again");

    expect(screen.getByText(loadedText)).toBeOnTheScreen();
  });
});
