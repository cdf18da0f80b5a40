import { screen } from "@testing-library/react-native";
import { getMediaImageUris, getTiles } from "../../test/support/gallery";
import { createMediaItems } from "../../test/support/mediaFixtures";
import {
  renderAppBeforeCleanup,
  returnToForegroundAfterDays,
} from "../../test/support/parentMedia";
import { advanceTime, press, renderApp, runAndSettle } from "../../test/support/renderApp";

async function renderSlideshow(items, tabName = "All") {
  const services = await renderApp({ items });
  await press("Gallery");
  await press(tabName);
  await press("Slideshow");
  return services;
}

function getCurrentSlideUri() {
  return getMediaImageUris(screen.getByTestId("current-slide"))[0];
}

const createVideoThenPhoto = () =>
  createMediaItems(2, (index) => ({ kind: index === 0 ? "video" : "photo" }));

describe("the slideshow", () => {
  test.each([
    { elapsedMs: 3900, expectedIndex: 0 },
    { elapsedMs: 4000, expectedIndex: 1 },
    { elapsedMs: 8000, expectedIndex: 0 },
  ])(
    "shows index $expectedIndex of two photos after $elapsedMs ms",
    async ({ elapsedMs, expectedIndex }) => {
      const items = createMediaItems(2);
      await renderSlideshow(items);

      await advanceTime(elapsedMs);

      expect(getCurrentSlideUri()).toContain(items[expectedIndex].id);
    },
  );

  test("skips unstarred items when started from the Stars tab", async () => {
    const items = createMediaItems(3, (index) => ({ starred: index !== 1 }));
    await renderSlideshow(items, "Stars");

    await advanceTime(4000);

    expect(getCurrentSlideUri()).toContain(items[2].id);
  });

  test("stays on a video for as long as it plays", async () => {
    const items = createVideoThenPhoto();
    const { videos } = await renderSlideshow(items);

    await advanceTime(3000);
    await runAndSettle(() => videos.emitProgress({ currentSec: 3, durationSec: 9 }));
    await advanceTime(3000);

    expect(getCurrentSlideUri()).toContain(items[0].id);
  });

  test("advances when a video ends", async () => {
    const items = createVideoThenPhoto();
    const { videos } = await renderSlideshow(items);

    await runAndSettle(videos.emitEnd);

    expect(getCurrentSlideUri()).toContain(items[1].id);
  });

  test("advances past a stalled video", async () => {
    const items = createVideoThenPhoto();
    await renderSlideshow(items);

    await advanceTime(4000);

    expect(getCurrentSlideUri()).toContain(items[1].id);
  });

  test("advances past a missing video", async () => {
    const items = createVideoThenPhoto();
    const { videos } = await renderSlideshow(items);

    await runAndSettle(videos.emitError);
    await advanceTime(4000);

    expect(getCurrentSlideUri()).toContain(items[1].id);
  });

  test("exits when a cleanup removes its items", async () => {
    const services = await renderAppBeforeCleanup();
    await press("Gallery");
    await press("Slideshow");

    await returnToForegroundAfterDays(services, 8);

    expect(screen.getByText("Take your first photo!")).toBeOnTheScreen();
  });

  test("exits on a tap", async () => {
    await renderSlideshow(createMediaItems(2));

    await press(screen.getByTestId("slideshow"));

    expect(getTiles()).toHaveLength(2);
  });

  test("keeps the screen awake until it closes", async () => {
    const { keepAwake } = await renderSlideshow(createMediaItems(2));
    expect(keepAwake.isActive()).toBe(true);

    await press("Close");

    expect(keepAwake.isActive()).toBe(false);
  });
});
