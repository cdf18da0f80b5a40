import { screen } from "@testing-library/react-native";
import { getTiles } from "../../../test/support/gallery";
import {
  createMediaItem,
  createMediaItems,
  getTimestampDaysAgo,
} from "../../../test/support/mediaFixtures";
import { solveGate } from "../../../test/support/parentArea";
import {
  getStoredRemovedIds,
  pressTiles,
  renderParentScreen,
  returnToForegroundAfterDays,
} from "../../../test/support/parentMedia";
import { advanceTime, press, runAndSettle } from "../../../test/support/renderApp";
import { getStoredItems } from "../../../test/support/storedItems";

/** The tiles are an unsaved favourite, an unsaved photo and a saved photo, in that order. */
async function renderManageMedia() {
  const overridesByIndex = [{ starred: true }, {}, { savedToLibraryAt: getTimestampDaysAgo(0) }];
  const items = createMediaItems(3, (index) => overridesByIndex[index]);
  return { items, services: await renderParentScreen("Manage media", { items }) };
}

describe("selection", () => {
  test("toggles a tile on each press", async () => {
    await renderManageMedia();

    await pressTiles(0, 1, 0);

    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(1);
    expect(getTiles()[1]).toBeChecked();
    expect(screen.getByText("1 selected")).toBeOnTheScreen();
  });

  test("disables the actions after Deselect all", async () => {
    await renderManageMedia();
    await press("Select all");

    await press("Deselect all");

    expect(screen.getByLabelText("Save to Photos")).toBeDisabled();
    expect(screen.getByLabelText("Share")).toBeDisabled();
    expect(screen.getByLabelText("Delete")).toBeDisabled();
  });

  test.each([
    { filterName: "Favourites", expectedCount: 1 },
    { filterName: "Not saved", expectedCount: 2 },
  ])("is limited to the tiles of the $filterName filter", async ({ filterName, expectedCount }) => {
    await renderManageMedia();
    await press("Select all");

    await press(filterName);

    expect(getTiles()).toHaveLength(expectedCount);
    expect(screen.getByText(`${expectedCount} selected`)).toBeOnTheScreen();
  });

  test("drops an item that a scheduled cleanup removes", async () => {
    const services = await renderParentScreen("Manage media", {
      items: [createMediaItem(), createMediaItem({ createdAt: getTimestampDaysAgo(100) })],
      settings: { cleanupSchedule: "daily", lastCleanupAt: getTimestampDaysAgo(0) },
    });
    await press("Select all");

    await returnToForegroundAfterDays(services, 1);
    await solveGate();

    expect(screen.getByText("1 selected")).toBeOnTheScreen();
  });

  test("is unavailable while the gallery is empty", async () => {
    await renderParentScreen("Manage media");

    expect(screen.getByText("No photos or videos")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Select all")).toBeNull();
  });
});

describe("preview", () => {
  test("opens on the last selected item", async () => {
    await renderManageMedia();
    await pressTiles(2, 1);

    await press("Preview");

    expect(screen.getByText("2 of 3")).toBeOnTheScreen();
  });

  test("changes the grid's selection, which Android's Back returns to", async () => {
    const { services } = await renderManageMedia();
    await press("Preview");

    await press("Select");
    await runAndSettle(services.system.pressBack);

    expect(getTiles()[0]).toBeChecked();
  });

  test("pauses a video when the session expires", async () => {
    const items = [createMediaItem({ kind: "video" })];
    const services = await renderParentScreen("Manage media", { items });
    await press("Preview");
    expect(services.videos.getPlayerProps().isPlaying).toBe(true);

    await returnToForegroundAfterDays(services, 1);

    expect(services.videos.getPlayerProps().isPlaying).toBe(false);
  });
});

describe("Share", () => {
  test("passes the selected file to the share sheet without marking it saved", async () => {
    const { items, services } = await renderManageMedia();
    await pressTiles(1);

    await press("Share");

    const expectedUri = services.files.getUri(items[1].filePath);
    expect(services.sharing.shareFile).toHaveBeenCalledWith(expectedUri, {
      anchor: expect.any(Object),
    });
    expect(getStoredItems(services)).toEqual(expect.arrayContaining(items));
  });

  test("explains that it takes one item", async () => {
    const { services } = await renderManageMedia();
    await pressTiles(0, 1);

    await press("Share");

    expect(services.sharing.shareFile).not.toHaveBeenCalled();
    expect(screen.getByText("Select just one item to share")).toBeOnTheScreen();
  });

  test("shows a failure of the share sheet", async () => {
    const { services } = await renderManageMedia();
    services.sharing.shareFile.mockRejectedValueOnce(new Error("shareFile: injected failure"));
    await pressTiles(0);

    await press("Share");

    expect(screen.getByText("The item could not be shared")).toBeOnTheScreen();
  });
});

describe("Delete", () => {
  async function openDeleteSheet() {
    const rendered = await renderManageMedia();
    await press("Select all");
    await press("Delete");
    return rendered;
  }

  test("names the favourite and unsaved counts before removing anything", async () => {
    const { services } = await openDeleteSheet();

    expect(screen.getByText("1 is a favourite")).toBeOnTheScreen();
    expect(screen.getByText("2 are not saved to Photos")).toBeOnTheScreen();
    expect(getStoredRemovedIds(services)).toEqual([]);
  });

  test("moves only the selected items to Recently removed", async () => {
    const { items, services } = await renderManageMedia();
    await pressTiles(1);

    await press("Delete");
    await press("Delete 1 item");

    expect(getStoredRemovedIds(services)).toEqual([items[1].id]);
    expect(getTiles()).toHaveLength(2);
  });

  test("is reverted by Undo 7 s later", async () => {
    const { items, services } = await openDeleteSheet();
    await press("Delete 3 items");
    await advanceTime(7000);

    await press("Undo");

    expect(getStoredItems(services)).toEqual(expect.arrayContaining(items));
  });

  test("warns after Undo that the next cleanup would remove the item again", async () => {
    const items = [createMediaItem({ createdAt: getTimestampDaysAgo(100) })];
    await renderParentScreen("Manage media", { items });
    for (const name of ["Select all", "Delete", "Delete 1 item"]) await press(name);

    await press("Undo");

    expect(screen.getByText("The next cleanup would remove 1 item again")).toBeOnTheScreen();
  });

  test("offers a retry when Undo fails", async () => {
    const { services } = await openDeleteSheet();
    await press("Delete 3 items");
    services.keyValueStore.setFailing("setItem");

    await press("Undo");

    expect(screen.getByText("Restoring did not finish")).toBeOnTheScreen();
    expect(screen.getByLabelText("Try again")).toBeEnabled();
  });

  test("shows a partly failed write, and completes it on a second press", async () => {
    const { services } = await openDeleteSheet();
    services.keyValueStore.setItem.mockRejectedValueOnce(new Error("setItem: injected failure"));

    await press("Delete 3 items");
    expect(screen.getByText("Removing did not finish")).toBeOnTheScreen();
    await press("Delete 3 items");

    expect(getStoredRemovedIds(services)).toHaveLength(3);
  });

  test("offers Erase now once a write has failed on a full disk", async () => {
    const { services } = await openDeleteSheet();
    expect(screen.queryByLabelText(/^Erase now/)).toBeNull();
    services.files.setFreeBytes(0);
    services.keyValueStore.setFailing("setItem");
    await press("Delete 3 items");

    await press("Erase now to free 6 MB");
    await press("Erase 3 items");

    expect(services.files.getDocumentPaths()).toEqual([]);
    expect(screen.getByText("3 items erased, 6 MB freed")).toBeOnTheScreen();
  });
});
