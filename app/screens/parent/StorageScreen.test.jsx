import { fireEvent, screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import {
  createMediaItem,
  createMediaItems,
  getTimestampDaysAgo,
} from "../../../test/support/mediaFixtures";
import { getStoredRemovedIds, renderParentScreen } from "../../../test/support/parentMedia";
import { press, runAndSettle } from "../../../test/support/renderApp";
import { getStoredItems } from "../../../test/support/storedItems";

const renderStorage = (appOptions) => renderParentScreen("Storage and cleanup", appOptions);
const createAgedItem = (ageDays) => createMediaItem({ createdAt: getTimestampDaysAgo(ageDays) });

function adjustSlider(label, actionName) {
  const slider = screen.getByLabelText(label);
  return runAndSettle(() =>
    fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName } }),
  );
}

describe("summary", () => {
  test("splits active bytes by category, and shows removed bytes separately", async () => {
    await renderStorage({
      items: [
        createMediaItem({ bytes: 1_000_000, starred: true }),
        createMediaItem({ bytes: 2_000_000 }),
        createMediaItem({ bytes: 4_000_000, kind: "video" }),
        createMediaItem({ bytes: 8_000_000, deletedAt: getTimestampDaysAgo(1) }),
      ],
    });

    expect(screen.getByText("7 MB")).toBeOnTheScreen();
    expect(screen.getByLabelText("Favourites, 1 MB")).toBeOnTheScreen();
    expect(screen.getByLabelText("Photos, 2 MB")).toBeOnTheScreen();
    expect(screen.getByLabelText("Videos, 4 MB")).toBeOnTheScreen();
    expect(screen.getByLabelText("Recently removed")).toHaveTextContent(/8 MB/);
  });

  test("warns until the budget is raised above the total", async () => {
    await renderStorage({ items: [createMediaItem({ bytes: 2_500_000_000 })] });
    expect(screen.getByText("Over the storage budget")).toBeOnTheScreen();

    await adjustSlider("Storage budget", "increment");

    expect(screen.queryByText("Over the storage budget")).toBeNull();
  });
});

describe("settings", () => {
  test("stores the value of each control", async () => {
    const { keyValueStore } = await renderStorage();

    await adjustSlider("Storage budget", "decrement");
    await adjustSlider("Item limit", "increment");
    await press("30 days");
    await press("Protect starred items");

    expect(keyValueStore.getJson("settings")).toMatchObject({
      budgetBytes: 1_000_000_000,
      countLimit: 750,
      cleanupAgeDays: 30,
      protectStarred: false,
    });
  });

  test("keeps a slider at its minimum on a further decrement", async () => {
    await renderStorage({ settings: { countLimit: 50 } });

    await adjustSlider("Item limit", "decrement");

    expect(screen.getByLabelText("Item limit")).toHaveAccessibilityValue({ text: "50" });
  });

  test("sets lastCleanupAt to now when the schedule is turned on", async () => {
    const { keyValueStore } = await renderStorage();

    await press("Weekly");
    await press("Done");

    expect(keyValueStore.getJson("settings").lastCleanupAt).toBe(new Date().toISOString());
    expect(screen.getByText(/Next run in 7 days/)).toBeOnTheScreen();
  });

  test("starts a new interval when the schedule is shortened", async () => {
    await renderStorage({
      settings: { cleanupSchedule: "weekly", lastCleanupAt: getTimestampDaysAgo(3) },
    });

    await press("Daily");
    await press("Done");

    expect(screen.getByText(/Next run in 1 day/)).toBeOnTheScreen();
  });

  test("forecasts the items that will be too old at the next run", async () => {
    await renderStorage({
      items: createMediaItems(3),
      settings: { cleanupSchedule: "weekly", lastCleanupAt: getTimestampDaysAgo(0) },
    });

    await press("7 days");

    expect(screen.getByText(/The next run, in 7 days, would remove 3 items/)).toBeOnTheScreen();
  });

  test("selects the items of the first run through Choose items to save", async () => {
    await renderStorage({ items: [1, 88].map(createAgedItem) });
    await press("Weekly");

    await press("Choose items to save");

    expect(screen.getByText("1 selected")).toBeOnTheScreen();
  });

  test("previews the items that will be too old at the first run, and removes none", async () => {
    const services = await renderStorage({ items: [80, 85, 100].map(createAgedItem) });

    await press("Weekly");

    expect(screen.getByText(/It would remove 2 items \(4 MB\)/)).toBeOnTheScreen();
    expect(getStoredRemovedIds(services)).toEqual([]);
  });
});

describe("Run cleanup now", () => {
  async function openCleanupPreview(services) {
    const items = [1, 95, 100].map(createAgedItem);
    const rendered = { items, services: await renderStorage({ services, items }) };
    await press("Run cleanup now");
    return rendered;
  }

  test("shows a thumbnail of each planned item, and removes none on Cancel", async () => {
    const { services } = await openCleanupPreview();
    expect(screen.getAllByTestId("sheet-thumbnail")).toHaveLength(2);

    await press("Cancel");

    expect(getStoredRemovedIds(services)).toEqual([]);
  });

  test("is reverted by Undo, which warns about the next cleanup", async () => {
    const { items, services } = await openCleanupPreview();
    await press("Remove 2 items");
    expect(screen.getByText("Cleanup removed 2 items")).toBeOnTheScreen();

    await press("Undo");

    expect(getStoredItems(services)).toEqual(expect.arrayContaining(items));
    expect(screen.getByText("The next cleanup would remove 2 items again")).toBeOnTheScreen();
  });

  test("shows a failed write", async () => {
    const { services } = await openCleanupPreview();
    services.keyValueStore.setFailing("setItem");

    await press("Remove 2 items");

    expect(screen.getByText("Removing did not finish")).toBeOnTheScreen();
  });

  async function eraseResultWithLowSpace() {
    const services = createFakeServices();
    services.files.setFreeBytes(199_000_000);
    const { items } = await openCleanupPreview(services);
    await press("Remove 2 items");

    await press("Erase now to free 4 MB");
    await press("Erase 2 items");
    return { items, services };
  }

  test("offers Erase now with the result when space is low", async () => {
    const { items, services } = await eraseResultWithLowSpace();

    expect(getStoredItems(services)).toEqual([items[0]]);
  });

  test("reports the space that Erase now freed", async () => {
    await eraseResultWithLowSpace();

    expect(screen.getByText("2 items erased, 4 MB freed")).toBeOnTheScreen();
  });

  test("reports an empty plan", async () => {
    await renderStorage({ items: createMediaItems(2) });

    await press("Run cleanup now");

    expect(screen.getByText("Nothing needs removing")).toBeOnTheScreen();
  });

  test("explains an empty plan while favourites exceed the budget", async () => {
    await renderStorage({ items: [createMediaItem({ starred: true, bytes: 2_500_000_000 })] });

    await press("Run cleanup now");

    expect(screen.getByText(/Only favourites are left/)).toBeOnTheScreen();
  });
});

describe("low space", () => {
  function renderWithLowSpace(items) {
    const services = createFakeServices();
    services.files.setFreeBytes(199_000_000);
    return renderParentScreen("Fix", { services, items });
  }

  test("erases Recently removed and measures the free space again", async () => {
    const activeItem = createMediaItem();
    const removedItem = createMediaItem({ deletedAt: getTimestampDaysAgo(1) });
    const services = await renderWithLowSpace([activeItem, removedItem]);
    expect(screen.getByText(/Erasing Recently removed frees 2 MB/)).toBeOnTheScreen();

    await press("Erase now");
    services.files.setFreeBytes(201_000_000);
    await press("Erase 1 item");

    expect(getStoredItems(services)).toEqual([activeItem]);
    expect(screen.queryByText("Phone almost full")).toBeNull();
  });

  test("links to Manage media when there is nothing to erase", async () => {
    await renderWithLowSpace(createMediaItems(1));

    await press("Manage media");

    expect(screen.getByLabelText("Select all")).toBeOnTheScreen();
  });
});
