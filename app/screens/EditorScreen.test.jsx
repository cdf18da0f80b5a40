import { screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import {
  getNewestRecipe,
  pressControls,
  pressEdit,
  renderEditor,
  renderViewer,
  saveEdit,
  sendTouches,
} from "../../test/support/editor";
import { createMediaItem } from "../../test/support/mediaFixtures";
import { press, runAndSettle } from "../../test/support/renderApp";
import { getStoredItems } from "../../test/support/storedItems";
import { touchDown, touchMove, touchUp } from "../../test/support/touches";
import { BRUSH_COLORS, BRUSH_WIDTHS, DEFAULT_BRUSH } from "../components/editor/brushOptions";
import { FILTER_IDS } from "../rendering/filterCatalog";
import { FRAME_IDS } from "../rendering/frameCatalog";
import { EMPTY_RECIPE, MAX_POINT_COUNT, MAX_STICKER_COUNT } from "../utils/editRecipe";
import { createSticker } from "../utils/stickerGeometry";

jest.mock("../rendering/renderTrayThumbnail");

const DISCARD_TITLE = "Throw away changes?";
const DRAG_FROM_CENTER = [touchDown(0, 150, 200), touchMove(0, 75, 100), touchUp(0)];

const isEditorOpen = () => screen.queryByLabelText("Save", { hidden: true }) !== null;

// Queries see a handle's initial style, which is hidden, and not its animated style.
const pressHandle = (name) => press(screen.getByLabelText(name, { hidden: true }));

function renderEditorWithDraft(recipeFields) {
  const item = createMediaItem();
  const recipe = { ...EMPTY_RECIPE, ...recipeFields };
  const records = { [`editorDraft:${item.id}`]: { sourceId: item.id, recipe } };
  return renderEditor({ items: [item], records });
}

describe("loading", () => {
  test("Cancel works while the photo loads", async () => {
    const { images } = await renderViewer();
    images.createResizedCopy.mockReturnValueOnce(new Promise(() => {}));
    await pressEdit();
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();

    await pressControls("Cancel");
    expect(isEditorOpen()).toBe(false);
  });

  test("the downscaled copy is deleted once it is decoded", async () => {
    const { files, images } = await renderEditor();
    expect(images.createResizedCopy).toHaveBeenCalledTimes(1);
    expect(files.getTemporaryUris()).toEqual([]);
  });

  test("an unreadable photo is explained, and leads back to the Viewer", async () => {
    const { files } = await renderViewer();
    files.readBytes.mockResolvedValueOnce(Uint8Array.of(1, 2, 3));
    await pressEdit();
    expect(screen.getByText("Oh no! This photo won’t open")).toBeOnTheScreen();

    await pressControls("Go back");
    expect(screen.getByLabelText("Edit")).toBeOnTheScreen();
    expect(files.getTemporaryUris()).toEqual([]);
  });
});

describe("tools", () => {
  test.each([
    ["Filters", FILTER_IDS],
    ["Frames", FRAME_IDS],
  ])("%s shows a thumbnail for None and for each preset", async (tabName, presetIds) => {
    await renderEditor();
    await pressControls(tabName);

    const uris = screen.getAllByTestId("preset-thumbnail").map(({ props }) => props.source[0].uri);
    expect(uris).toEqual(["none", ...presetIds].map((presetId) => `data:,${presetId}`));
  });

  test("a stroke uses the selected colour and width", async () => {
    const services = await renderEditor();
    await pressControls("Draw", "Blue", "Big brush");
    await sendTouches(DRAG_FROM_CENTER);
    await saveEdit();

    expect(getNewestRecipe(services).strokes).toEqual([
      { color: BRUSH_COLORS.blue, width: BRUSH_WIDTHS.large, points: [0.5, 0.5, 0.25, 0.25] },
    ]);
  });

  test.each([
    ["Stickers", { stickers: [{ x: 0.25, y: 0.25 }], strokes: [] }],
    ["Frames", { stickers: [{ x: 0.25, y: 0.25 }], strokes: [] }],
    ["Draw", { stickers: [{ x: 0.5, y: 0.5 }], strokes: [DEFAULT_BRUSH] }],
  ])("a drag on a sticker in the %s tab changes one layer", async (tabName, expectedRecipe) => {
    const services = await renderEditor();
    await pressControls("Stickers", "Crown", tabName);
    await sendTouches(DRAG_FROM_CENTER);
    await saveEdit();

    expect(getNewestRecipe(services)).toMatchObject(expectedRecipe);
  });

  test("a tap on the remove handle removes the new sticker", async () => {
    await renderEditor();
    await pressControls("Stickers", "Crown");
    await sendTouches([touchDown(0, 92, 142), touchUp(0)]);

    expect(screen.getByLabelText("Save")).toBeDisabled();
  });

  test("a screen reader can remove the selected sticker", async () => {
    const services = await renderEditor();
    await pressControls("Stickers", "Crown", "Sunglasses");
    await pressHandle("Remove sticker");
    await saveEdit();

    expect(getNewestRecipe(services).stickers).toMatchObject([{ stickerId: "crown" }]);
  });

  test("a screen reader can enlarge the selected sticker", async () => {
    const services = await renderEditor();
    await pressControls("Stickers", "Crown");
    await pressHandle("Make sticker bigger");
    await saveEdit();

    const { stickers } = getNewestRecipe(services);
    expect(stickers[0].scale).toBeGreaterThan(createSticker("crown", 0).scale);
  });
});

describe("undo and redo", () => {
  async function applyAllTools() {
    await pressControls("Sunny", "Stickers", "Crown", "Frames", "Space", "Draw");
    await sendTouches(DRAG_FROM_CENTER);
  }

  test("undoing a change of each tool disables Undo and Save", async () => {
    await renderEditor();
    await applyAllTools();
    await pressControls("Undo", "Undo", "Undo");
    expect(screen.getByLabelText("Save")).toBeEnabled();

    await pressControls("Undo");
    expect(screen.getByLabelText("Undo")).toBeDisabled();
    expect(screen.getByLabelText("Save")).toBeDisabled();
  });

  test("Redo restores a change of each tool", async () => {
    const services = await renderEditor();
    await applyAllTools();
    await pressControls(...Array(4).fill("Undo"), ...Array(4).fill("Redo"));
    await saveEdit();

    expect(getNewestRecipe(services)).toMatchObject({
      filterId: "sunny",
      stickers: [{ stickerId: "crown" }],
      strokes: [DEFAULT_BRUSH],
      frameId: "space",
    });
  });

  test.each([
    [["Clear"], 0],
    [["Clear", "Undo"], 1],
  ])("%j leaves %i strokes and the sticker", async (controlNames, expectedCount) => {
    const services = await renderEditor();
    await applyAllTools();
    await pressControls(...controlNames);
    await saveEdit();

    const { strokes, stickers } = getNewestRecipe(services);
    expect(strokes).toHaveLength(expectedCount);
    expect(stickers).toHaveLength(1);
  });
});

describe("limits", () => {
  test("a sticker beyond the limit shows and speaks a notice", async () => {
    const stickers = Array(MAX_STICKER_COUNT).fill(createSticker("crown", 0));
    const { audio, speech } = await renderEditorWithDraft({ stickers });
    await pressControls("Stickers", "Crown");

    expect(screen.getByText("Wow! No room for more stickers")).toBeOnTheScreen();
    expect(speech.speak).toHaveBeenLastCalledWith("Wow! No room for more stickers");
    expect(audio.playSound).not.toHaveBeenCalled();
  });

  test("the stroke that reaches the point limit shows a notice", async () => {
    const points = Array((MAX_POINT_COUNT - 1) * 2).fill(0.5);
    await renderEditorWithDraft({ strokes: [{ ...DEFAULT_BRUSH, points }] });
    await pressControls("Draw");
    await sendTouches(DRAG_FROM_CENTER);

    expect(screen.getByText("Wow! The crayon is all used up")).toBeOnTheScreen();
  });
});

describe("leaving", () => {
  // The navigator subscribes to React Native's BackHandler, not to the system service.
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  const pressAndroidBack = () => runAndSettle(addBackListener.mock.lastCall[1]);

  test("Cancel closes at once when the only change was reverted", async () => {
    await renderEditor();
    await pressControls("Sunny", "None", "Cancel");
    expect(isEditorOpen()).toBe(false);
  });

  test("Cancel with changes asks aloud", async () => {
    const { speech } = await renderEditor();
    await pressControls("Sunny", "Cancel");

    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
    expect(speech.speak).toHaveBeenLastCalledWith(DISCARD_TITLE);
  });

  test("Android Back with changes asks", async () => {
    await renderEditor();
    await pressControls("Sunny");
    await pressAndroidBack();

    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test("Android Back does nothing during a save", async () => {
    const { files } = await renderEditor();
    files.writeTemporaryFile.mockReturnValueOnce(new Promise(() => {}));
    await pressControls("Sunny", "Save");
    await pressAndroidBack();

    expect(screen.getByText("Saving your picture…")).toBeOnTheScreen();
  });

  test("Keep going returns to the changes", async () => {
    await renderEditor();
    await pressControls("Sunny", "Cancel", "Keep going");
    expect(screen.getByLabelText("Sunny")).toBeChecked();
  });

  test("Throw away closes the Editor and stores nothing", async () => {
    const services = await renderEditor();
    await pressControls("Sunny", "Cancel", "Throw away");

    expect(isEditorOpen()).toBe(false);
    expect(getStoredItems(services)).toHaveLength(1);
  });
});
