import { screen } from "@testing-library/react-native";
import { MediaTile } from "../../app/components/common/MediaTile";
import { createFakeServices } from "../fakes/createFakeServices";
import { delayNextCall } from "../support/delayNextCall";
import { getMediaImageUris, getTiles, openViewer, showAdjacentItem } from "../support/gallery";
import { createMediaItems } from "../support/mediaFixtures";
import { press, renderApp } from "../support/renderApp";

jest.mock("../../app/components/common/MediaTile", () => ({
  MediaTile: jest.fn(jest.requireActual("../../app/components/common/MediaTile").MediaTile),
}));

const ITEM_COUNT = 5000;

const isFullSizeUri = (uri) => !uri.includes("/thumbnails/");

describe("the child's screens at 5,000 items", () => {
  test("the camera is ready while the records are still loading", async () => {
    const services = createFakeServices();
    delayNextCall(services.keyValueStore.multiGet);

    await renderApp({ services, items: createMediaItems(ITEM_COUNT) });

    expect(screen.getByLabelText("Take photo")).toBeEnabled();
  });

  test("the grid mounts at most 60 tiles", async () => {
    await renderApp({ items: createMediaItems(ITEM_COUNT) });

    await press("Gallery");

    expect(getTiles().length).toBeGreaterThan(0);
    expect(getTiles().length).toBeLessThanOrEqual(60);
  });

  test("the grid loads thumbnails only", async () => {
    await renderApp({ items: createMediaItems(ITEM_COUNT) });

    await press("Gallery");

    expect(getMediaImageUris()).not.toEqual([]);
    expect(getMediaImageUris().filter(isFullSizeUri)).toEqual([]);
  });

  test("a star re-renders one tile", async () => {
    await renderApp({ items: createMediaItems(ITEM_COUNT) });
    await openViewer();
    MediaTile.mockClear();

    await press("Star");

    expect(MediaTile).toHaveBeenCalledTimes(1);
  });

  test("a star writes one key", async () => {
    const { keyValueStore } = await renderApp({ items: createMediaItems(ITEM_COUNT) });
    await openViewer();
    keyValueStore.setItem.mockClear();

    await press("Star");

    expect(keyValueStore.setItem).toHaveBeenCalledTimes(1);
  });

  test("the Viewer holds 3 full-size images", async () => {
    await renderApp({ items: createMediaItems(ITEM_COUNT) });

    await openViewer({ tileIndex: 4 });
    await showAdjacentItem("next");

    expect(getMediaImageUris().filter(isFullSizeUri)).toHaveLength(3);
  });

  test("the Viewer holds one player", async () => {
    const { videos } = await renderApp({ items: createMediaItems(ITEM_COUNT, { kind: "video" }) });

    await openViewer({ tileIndex: 4 });
    await showAdjacentItem("next");

    expect(videos.getPlayerCount()).toBe(1);
  });
});
