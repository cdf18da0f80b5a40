import { ManageMediaToolbar } from "../../app/components/manageMedia/ManageMediaToolbar";
import { SelectableGrid } from "../../app/components/manageMedia/SelectableGrid";
import { SelectableTile } from "../../app/components/manageMedia/SelectableTile";
import { useSaveToPhotos } from "../../app/hooks/manageMedia/useSaveToPhotos";
import { getTiles } from "../support/gallery";
import { createMediaItems } from "../support/mediaFixtures";
import { getStoredRemovedIds, pressTiles, renderParentScreen } from "../support/parentMedia";
import { press } from "../support/renderApp";

const ITEM_COUNT = 5000;

/** Returns the real module at `path`, with each export wrapped to record its calls. */
function mockWithSpies(path) {
  const entries = Object.entries(jest.requireActual(path));
  return Object.fromEntries(entries.map(([name, exported]) => [name, jest.fn(exported)]));
}

jest.mock("../../app/components/manageMedia/ManageMediaToolbar", () =>
  mockWithSpies("../../app/components/manageMedia/ManageMediaToolbar"),
);
jest.mock("../../app/components/manageMedia/SelectableGrid", () =>
  mockWithSpies("../../app/components/manageMedia/SelectableGrid"),
);
jest.mock("../../app/components/manageMedia/SelectableTile", () =>
  mockWithSpies("../../app/components/manageMedia/SelectableTile"),
);
// The screen calls this hook on each of its renders.
jest.mock("../../app/hooks/manageMedia/useSaveToPhotos", () =>
  mockWithSpies("../../app/hooks/manageMedia/useSaveToPhotos"),
);

function getRepeatedWriteCount({ keyValueStore }) {
  const writtenKeys = keyValueStore.setItem.mock.calls.map(([key]) => key);
  return writtenKeys.length - new Set(writtenKeys).size;
}

async function renderLargeGallery(rowName) {
  const services = await renderParentScreen(rowName, { items: createMediaItems(ITEM_COUNT) });
  jest.clearAllMocks();
  return services;
}

describe("the parent area at 5,000 items", () => {
  test("mounts only the tiles near the viewport", async () => {
    await renderLargeGallery("Manage media");

    expect(getTiles().length).toBeGreaterThan(0);
    expect(getTiles().length).toBeLessThan(50);
  });

  test("selecting a tile renders that tile and the toolbar, not the grid or the screen", async () => {
    await renderLargeGallery("Manage media");

    await pressTiles(4);

    expect(SelectableTile).toHaveBeenCalledTimes(1);
    expect(ManageMediaToolbar).toHaveBeenCalledTimes(1);
    expect(SelectableGrid).not.toHaveBeenCalled();
    expect(useSaveToPhotos).not.toHaveBeenCalled();
  });

  test("deleting all items writes each key at most once", async () => {
    const services = await renderLargeGallery("Manage media");

    await press("Select all");
    await press("Delete");
    await press("Delete 5,000 items");

    expect(getStoredRemovedIds(services)).toHaveLength(ITEM_COUNT);
    expect(getRepeatedWriteCount(services)).toBe(0);
  });

  test("a cleanup writes each key at most once", async () => {
    const services = await renderLargeGallery("Storage and cleanup");

    await press("Run cleanup now");
    await press("Remove 4,500 items");

    expect(getStoredRemovedIds(services)).toHaveLength(4500);
    expect(getRepeatedWriteCount(services)).toBe(0);
  });
});
