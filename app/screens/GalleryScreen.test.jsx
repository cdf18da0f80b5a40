import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../../test/fakes/createFakeServices";
import { delayNextCall } from "../../test/support/delayNextCall";
import { getMediaImageUris, getTiles } from "../../test/support/gallery";
import { createMediaItems, getTimestampDaysAgo } from "../../test/support/mediaFixtures";
import { press, renderApp } from "../../test/support/renderApp";

async function renderGallery(options) {
  const services = await renderApp(options);
  await press("Gallery");
  return services;
}

describe("the Gallery", () => {
  test("lists the newest item first", async () => {
    const items = createMediaItems(4);

    const { files } = await renderGallery({ items: [...items].reverse() });

    expect(getTiles().flatMap((tile) => getMediaImageUris(tile))).toEqual(
      items.map((item) => files.getUri(item.thumbPath)),
    );
  });

  test("groups items under day headings", async () => {
    await renderGallery({
      items: createMediaItems(2, (index) => ({ createdAt: getTimestampDaysAgo(index) })),
    });

    expect(screen.getByText("Today")).toBeOnTheScreen();
    expect(screen.getByText("Yesterday")).toBeOnTheScreen();
  });

  test("leaves out removed items", async () => {
    await renderGallery({ items: createMediaItems(2, { deletedAt: getTimestampDaysAgo(1) }) });

    expect(getTiles()).toHaveLength(0);
  });

  test("shows only starred items on the Stars tab", async () => {
    await renderGallery({ items: createMediaItems(3, (index) => ({ starred: index === 1 })) });

    await press("Stars");

    expect(getTiles()).toHaveLength(1);
    expect(getTiles()[0]).toContainElement(screen.getByTestId("star-badge"));
  });

  test("has an empty state on the Stars tab", async () => {
    await renderGallery({ items: createMediaItems(1) });

    await press("Stars");

    expect(screen.getByText("Give a picture a star!")).toBeOnTheScreen();
  });

  test.each([
    { itemCount: 1, expectedButtonCount: 0 },
    { itemCount: 2, expectedButtonCount: 1 },
  ])(
    "has $expectedButtonCount Slideshow buttons with $itemCount items",
    async ({ itemCount, expectedButtonCount }) => {
      await renderGallery({ items: createMediaItems(itemCount) });

      expect(screen.queryAllByLabelText("Slideshow")).toHaveLength(expectedButtonCount);
    },
  );

  test("shows a loading state until the records have loaded", async () => {
    const services = createFakeServices();
    delayNextCall(services.keyValueStore.multiGet);

    await renderGallery({ services, items: createMediaItems(1) });

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  test("retries a failed load", async () => {
    const services = createFakeServices();
    services.keyValueStore.setFailing("multiGet");
    await renderGallery({ services, items: createMediaItems(2) });

    services.keyValueStore.setFailing("multiGet", false);
    await press("Try again");

    expect(getTiles()).toHaveLength(2);
  });
});
