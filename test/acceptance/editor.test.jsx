import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../fakes/createFakeServices";
import { createSamplePhoto } from "../fakes/sampleMedia";
import {
  getNewestRecipe,
  pressControls,
  pressEdit,
  renderEditor,
  saveEdit,
  sendTouches,
} from "../support/editor";
import { closeViewer, getTiles, openViewer } from "../support/gallery";
import { createMediaItem } from "../support/mediaFixtures";
import { advanceTime, press, renderApp } from "../support/renderApp";
import { getStoredItems } from "../support/storedItems";
import { touchDown, touchMove, touchUp } from "../support/touches";

describe("acceptance 5: saving a photo with a filter, a sticker, a stroke and a frame", () => {
  const original = createMediaItem();
  let services;

  const getFileBytes = (item) => services.files.getFile(services.files.getUri(item.filePath)).bytes;

  beforeEach(async () => {
    services = await renderEditor({ items: [original] });
    await pressControls("Sunny", "Stickers", "Crown", "Draw");
    await sendTouches([touchDown(0, 30, 40), touchMove(0, 150, 100), touchUp(0)]);
    await pressControls("Frames", "Space");
    await saveEdit();
  });

  test("adds a new item to the Gallery", async () => {
    await closeViewer();
    expect(getTiles()).toHaveLength(2);
  });

  test("stores the edit with its own file, a thumbnail and all four layers", () => {
    const edit = getStoredItems(services).at(-1);

    expect(edit).toMatchObject({ sourceId: original.id, thumbPath: expect.any(String) });
    expect(getFileBytes(edit)).not.toEqual(getFileBytes(original));
    expect(getNewestRecipe(services)).toMatchObject({
      filterId: "sunny",
      stickers: [{ stickerId: "crown" }],
      strokes: [{ points: [0.1, 0.1, 0.5, 0.25] }],
      frameId: "space",
    });
  });

  test("leaves the original's record and bytes unchanged", () => {
    expect(getStoredItems(services)).toContainEqual(original);
    expect(getFileBytes(original)).toEqual(createSamplePhoto().bytes);
  });
});

describe("acceptance 12: in airplane mode", () => {
  test("capturing, editing and the slideshow succeed", async () => {
    const services = createFakeServices();
    services.usage.setOnline(false);
    await renderApp({ services, settings: { usageSharing: true } });

    await press("Take photo");
    await advanceTime(1000);
    await openViewer();
    await pressEdit();
    await pressControls("Candy");
    await saveEdit();
    await closeViewer();
    await press("Slideshow");

    expect(getStoredItems(services)).toHaveLength(2);
    expect(screen.getByTestId("slideshow")).toBeOnTheScreen();
  });
});
