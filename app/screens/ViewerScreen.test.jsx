import { fireEvent, isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { closeViewer, getTiles, openViewer, showAdjacentItem } from "../../test/support/gallery";
import { createMediaItems } from "../../test/support/mediaFixtures";
import {
  renderAppBeforeCleanup,
  returnToForegroundAfterDays,
} from "../../test/support/parentMedia";
import { advanceTime, press, renderApp, runAndSettle } from "../../test/support/renderApp";
import { getStoredItems } from "../../test/support/storedItems";

async function renderViewer(items, options) {
  const services = await renderApp({ items });
  await openViewer(options);
  return services;
}

describe("the Viewer", () => {
  test("opens on the pressed tile", async () => {
    await renderViewer(createMediaItems(3), { tileIndex: 1 });

    expect(screen.getByLabelText("Photo 2 of 3")).toBeOnTheScreen();
  });

  test.each([
    [0, ["Next"]],
    [1, ["Previous", "Next"]],
    [2, ["Previous"]],
  ])("at index %i of three items offers %j", async (tileIndex, expectedLabels) => {
    await renderViewer(createMediaItems(3), { tileIndex });

    const buttons = screen.getAllByLabelText(/^(Previous|Next)$/);
    expect(buttons.map((button) => button.props["aria-label"])).toEqual(expectedLabels);
  });

  test("has no control that deletes or shares", async () => {
    await renderViewer(createMediaItems(1));

    const labels = screen
      .getAllByRole(/button|switch/)
      .map((control) => control.props["aria-label"]);
    expect(labels).toEqual(["Back", "Camera", "Star", "Edit"]);
  });

  test("returns to the Gallery on the system's back action", async () => {
    const { system } = await renderViewer(createMediaItems(2));

    await runAndSettle(system.pressBack);
    await advanceTime(300);

    expect(getTiles()).toHaveLength(2);
  });

  test("returns to the Gallery when a cleanup removes its item", async () => {
    const services = await renderAppBeforeCleanup();
    await openViewer();

    await returnToForegroundAfterDays(services, 8);

    expect(screen.getByText("Take your first photo!")).toBeOnTheScreen();
  });

  test("says so when a photo cannot be read", async () => {
    await renderViewer(createMediaItems(1));

    await runAndSettle(() =>
      fireEvent(screen.getByTestId("full-size-photo"), "error", { nativeEvent: {} }),
    );

    expect(screen.getByText("This one won’t open")).toBeOnTheScreen();
  });
});

describe("starring", () => {
  test("stores the star on the item of the current page", async () => {
    const items = createMediaItems(3);
    const services = await renderViewer(items);

    await showAdjacentItem("next");
    await press("Star");

    expect(getStoredItems(services).filter((item) => item.starred)).toMatchObject([
      { id: items[1].id },
    ]);
  });

  test("shows a failed write", async () => {
    const { keyValueStore } = await renderViewer(createMediaItems(1));
    keyValueStore.setFailing("setItem");

    await press("Star");

    expect(screen.getByText("Oops! The star didn’t stick")).toBeOnTheScreen();
  });

  test("hides the pages from a screen reader while its failure is shown", async () => {
    const { keyValueStore } = await renderViewer(createMediaItems(2));
    const pager = screen.getByLabelText("Photo 1 of 2");
    keyValueStore.setFailing("setItem");

    await press("Star");

    expect(isHiddenFromAccessibility(pager)).toBe(true);
  });

  test("returns to the photo by Keep looking while writes still fail", async () => {
    const { keyValueStore } = await renderViewer(createMediaItems(1));
    keyValueStore.setFailing("setItem");
    await press("Star");

    await press("Keep looking");

    expect(screen.getByLabelText("Star")).not.toBeChecked();
  });

  test("is retried by Try again", async () => {
    const { keyValueStore } = await renderViewer(createMediaItems(1));
    keyValueStore.setItem.mockRejectedValueOnce(new Error("Disk full"));
    await press("Star");

    await press("Try again");

    expect(screen.getByLabelText("Star")).toBeChecked();
  });

  test("keeps the last unstarred item of the Stars tab on screen until the Viewer closes", async () => {
    await renderViewer(createMediaItems(1, { starred: true }), { tabName: "Stars" });

    await press("Star");
    expect(screen.getByLabelText("Photo 1 of 1")).toBeOnTheScreen();

    await closeViewer();
    expect(screen.getByText("Give a picture a star!")).toBeOnTheScreen();
  });
});

describe("a video in the Viewer", () => {
  const renderVideos = () => renderViewer(createMediaItems(2, { kind: "video" }));

  test("plays until Pause is pressed", async () => {
    const { videos } = await renderVideos();
    expect(videos.getPlayerProps().isPlaying).toBe(true);

    await press("Pause");

    expect(videos.getPlayerProps().isPlaying).toBe(false);
  });

  test("shows its progress", async () => {
    const { videos } = await renderVideos();

    await runAndSettle(() => videos.emitProgress({ currentSec: 2, durationSec: 5 }));

    expect(screen.getByLabelText("Video progress")).toHaveAccessibilityValue({ now: 40 });
  });

  test("offers Play after it ends", async () => {
    const { videos } = await renderVideos();

    await runAndSettle(videos.emitEnd);

    expect(screen.getByLabelText("Play")).toBeOnTheScreen();
  });

  test("does not inherit the failure of the previous page", async () => {
    const { videos } = await renderVideos();
    await runAndSettle(videos.emitError);

    await showAdjacentItem("next");

    expect(videos.getPlayerProps().isPlaying).toBe(true);
  });
});
