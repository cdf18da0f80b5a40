import { screen } from "@testing-library/react-native";
import { getTiles } from "../../../test/support/gallery";
import { createMediaItem, getTimestampDaysAgo } from "../../../test/support/mediaFixtures";
import { SAMPLE_RECIPE } from "../../../test/support/mediaStoreSetup";
import { solveGate } from "../../../test/support/parentArea";
import {
  getStoredRemovedIds,
  pressTiles,
  renderParentScreen,
  returnToForegroundAfterDays,
} from "../../../test/support/parentMedia";
import { press } from "../../../test/support/renderApp";
import { getStoredItems } from "../../../test/support/storedItems";

function createRemovedItem({ removedDaysAgo = 1, ageDays = 10 } = {}) {
  return createMediaItem({
    createdAt: getTimestampDaysAgo(ageDays),
    deletedAt: getTimestampDaysAgo(removedDaysAgo),
  });
}

async function renderWithFirstSelected(items, settings) {
  const services = await renderParentScreen("Recently removed", { items, settings });
  await pressTiles(0);
  return services;
}

describe("grid", () => {
  test("shows the days left on each tile, the latest removal first", async () => {
    const items = [
      createRemovedItem({ removedDaysAgo: 6.5, ageDays: 10 }),
      createRemovedItem({ removedDaysAgo: 0, ageDays: 20 }),
    ];

    await renderParentScreen("Recently removed", { items });

    expect(getTiles()[0]).toHaveTextContent("7 days");
    expect(getTiles()[1]).toHaveTextContent("1 day");
  });

  test("closes the preview of an item that expires", async () => {
    const services = await renderWithFirstSelected([createRemovedItem({ removedDaysAgo: 6.5 })]);
    await press("Preview");

    await returnToForegroundAfterDays(services, 1);
    await solveGate();

    expect(screen.getByText("Nothing removed recently")).toBeOnTheScreen();
  });
});

describe("Restore", () => {
  test("returns only the selected item to the gallery", async () => {
    const items = [createRemovedItem(), createRemovedItem({ removedDaysAgo: 2 })];
    const services = await renderWithFirstSelected(items);

    await press("Restore");

    expect(getStoredRemovedIds(services)).toEqual([items[1].id]);
    expect(screen.getByText("1 item restored")).toBeOnTheScreen();
  });

  test("shows a failed write and keeps the selection", async () => {
    const { keyValueStore } = await renderWithFirstSelected([createRemovedItem()]);
    keyValueStore.setFailing("setItem");

    await press("Restore");

    expect(screen.getByText("Restoring did not finish")).toBeOnTheScreen();
    expect(getTiles()[0]).toBeChecked();
  });

  test.each([
    { buttonName: "Star it", starred: true },
    { buttonName: "Not now", starred: false },
  ])(
    "warns about the next cleanup, and $buttonName stores starred: $starred",
    async ({ buttonName, starred }) => {
      const services = await renderWithFirstSelected([createRemovedItem({ ageDays: 100 })]);

      await press("Restore");
      expect(screen.getByText("The next cleanup would remove 1 item again")).toBeOnTheScreen();
      await press(buttonName);

      expect(getStoredItems(services)).toMatchObject([{ deletedAt: null, starred }]);
    },
  );

  test("offers to set protectStarred when a star alone would not protect the item", async () => {
    const items = [createRemovedItem({ ageDays: 100 })];
    const services = await renderWithFirstSelected(items, { protectStarred: false });

    await press("Restore");
    await press("Star and protect");

    expect(getStoredItems(services)).toMatchObject([{ starred: true }]);
    expect(services.keyValueStore.getJson("settings").protectStarred).toBe(true);
  });
});

describe("Erase now", () => {
  test("keeps the item on Cancel", async () => {
    const items = [createRemovedItem()];
    const services = await renderWithFirstSelected(items);

    await press("Erase now");
    await press("Cancel");

    expect(getStoredItems(services)).toEqual(items);
  });

  test("deletes the record, file, thumbnail and recipe after confirmation", async () => {
    const item = createRemovedItem();
    const services = await renderWithFirstSelected([item]);
    services.keyValueStore.setJson(`recipe:${item.id}`, SAMPLE_RECIPE);

    await press("Erase now");
    await press("Erase 1 item");

    expect(getStoredItems(services)).toEqual([]);
    expect(services.files.getDocumentPaths()).toEqual([]);
    expect(services.keyValueStore.getJson(`recipe:${item.id}`)).toBeNull();
    expect(screen.getByText("Nothing removed recently")).toBeOnTheScreen();
  });

  test("shows a failure to delete a file", async () => {
    const { files } = await renderWithFirstSelected([createRemovedItem()]);
    files.setFailing("deleteFile");

    await press("Erase now");
    await press("Erase 1 item");

    expect(screen.getByText("Erasing did not finish")).toBeOnTheScreen();
  });
});
