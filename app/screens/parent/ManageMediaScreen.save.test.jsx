import { screen } from "@testing-library/react-native";
import { delayNextCall } from "../../../test/support/delayNextCall";
import { getTiles } from "../../../test/support/gallery";
import {
  createMediaItem,
  createMediaItems,
  getTimestampDaysAgo,
} from "../../../test/support/mediaFixtures";
import { openParentArea, skipTime, solveGate } from "../../../test/support/parentArea";
import { renderParentScreen } from "../../../test/support/parentMedia";
import { press, runAndSettle } from "../../../test/support/renderApp";
import { getStoredItems } from "../../../test/support/storedItems";
import { PARENT_SESSION_MS } from "../../utils/gateRules";
import { isUnsaved } from "../../utils/mediaItems";

const createSavedItem = () => createMediaItem({ savedToLibraryAt: getTimestampDaysAgo(1) });

async function renderWithAllSelected(items, settings) {
  const services = await renderParentScreen("Manage media", { items, settings });
  await press("Select all");
  return services;
}

describe("Save to Photos", () => {
  test("counts item_saved_to_library for each item", async () => {
    const { keyValueStore } = await renderWithAllSelected(createMediaItems(2), {
      usageSharing: true,
    });

    await press("Save to Photos");

    expect(keyValueStore.getJson("usageCounters").counts).toEqual({ item_saved_to_library: 2 });
  });

  test("links to the system settings when the permission is denied", async () => {
    const { permissions, photoLibrary, system } = await renderWithAllSelected(createMediaItems(1));
    permissions.setPromptResult("photoLibrary", "denied");

    await press("Save to Photos");
    await press("Open settings");

    expect(system.openSettings).toHaveBeenCalledTimes(1);
    expect(photoLibrary.saveFile).not.toHaveBeenCalled();
    expect(getTiles()[0]).toBeChecked();
  });

  test("offers no retry when only the savedToLibraryAt write fails", async () => {
    const { keyValueStore } = await renderWithAllSelected(createMediaItems(1));
    keyValueStore.setFailing("setItem");

    await press("Save to Photos");

    expect(screen.getByText("Saved, without a badge")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Retry")).toBeNull();
  });
});

describe("Save to Photos with an item that is already saved", () => {
  test.each([
    { buttonName: "Cancel", expectedCount: 0 },
    { buttonName: "Save only the new one", expectedCount: 1 },
    { buttonName: "Save all 2", expectedCount: 2 },
  ])("saves $expectedCount of 2 after $buttonName", async ({ buttonName, expectedCount }) => {
    const { photoLibrary } = await renderWithAllSelected([createMediaItem(), createSavedItem()]);

    await press("Save to Photos");
    expect(screen.getByText("1 item is already in Photos")).toBeOnTheScreen();
    await press(buttonName);

    expect(photoLibrary.getSavedUris()).toHaveLength(expectedCount);
  });

  test("saves a second copy after Save again", async () => {
    const { photoLibrary } = await renderWithAllSelected([createSavedItem()]);

    await press("Save to Photos");
    await press("Save again");

    expect(photoLibrary.getSavedUris()).toHaveLength(1);
  });
});

describe("Save to Photos when one of five exports fails", () => {
  async function saveWithOneFailure() {
    const items = createMediaItems(5);
    const services = await renderWithAllSelected(items);
    services.photoLibrary.failNextSave(services.files.getUri(items[2].filePath));
    await press("Save to Photos");
    return { services, failedItem: items[2] };
  }

  test("marks four items saved and leaves the fifth unchanged", async () => {
    const { services, failedItem } = await saveWithOneFailure();

    expect(getStoredItems(services).filter(isUnsaved)).toEqual([failedItem]);
  });

  test("shows a result for each item", async () => {
    await saveWithOneFailure();

    expect(screen.getByText("4 of 5 saved to Photos")).toBeOnTheScreen();
    expect(screen.getAllByText("Saved")).toHaveLength(4);
    expect(screen.getAllByText("Could not be saved")).toHaveLength(1);
  });

  test("exports only the failed item on Retry", async () => {
    const { services } = await saveWithOneFailure();

    await press("Retry");

    expect(services.photoLibrary.getSavedUris()).toHaveLength(5);
    expect(getStoredItems(services).filter(isUnsaved)).toEqual([]);
  });
});

describe("Save to Photos while an export is pending", () => {
  async function startPendingSave() {
    const services = await renderWithAllSelected(createMediaItems(3));
    const finishExport = delayNextCall(services.photoLibrary.saveFile);
    await press("Save to Photos");
    return { ...services, finishExport };
  }

  test("advances the progress after each item", async () => {
    const { photoLibrary, finishExport } = await startPendingSave();
    expect(screen.getByText("1 of 3")).toBeOnTheScreen();

    delayNextCall(photoLibrary.saveFile);
    await runAndSettle(finishExport);

    expect(screen.getByText("2 of 3")).toBeOnTheScreen();
    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 33 });
  });

  test("stops after the current item on Cancel, and keeps the rest selected", async () => {
    const { photoLibrary, finishExport } = await startPendingSave();

    await press("Cancel");
    await runAndSettle(finishExport);
    await press("Done");

    expect(photoLibrary.getSavedUris()).toHaveLength(1);
    expect(screen.getByText("2 selected")).toBeOnTheScreen();
  });

  test("completes behind the gate of an expired session", async () => {
    const { finishExport } = await startPendingSave();
    await skipTime(PARENT_SESSION_MS);

    await runAndSettle(finishExport);
    await solveGate();

    expect(screen.getByText("3 items saved to Photos")).toBeOnTheScreen();
  });

  test("shows its result to a parent who left the parent area during it", async () => {
    const { finishExport } = await startPendingSave();
    await skipTime(PARENT_SESSION_MS);
    await press("Close");
    await runAndSettle(finishExport);

    await openParentArea("Manage media");

    expect(screen.getByText("3 items saved to Photos")).toBeOnTheScreen();
  });

  test("selects nothing for a parent who returns to a failed result", async () => {
    const { finishExport, photoLibrary } = await startPendingSave();
    photoLibrary.saveFile.mockRejectedValueOnce(new Error("saveFile: injected failure"));
    await skipTime(PARENT_SESSION_MS);
    await press("Close");
    await runAndSettle(finishExport);

    await openParentArea("Manage media", "Done");

    expect(screen.getByLabelText("Save to Photos")).toBeDisabled();
  });
});
