import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";
import { act, screen } from "@testing-library/react-native";
import * as recipeDrawing from "../../app/rendering/drawEditRecipe";
import {
  dispatchTouch,
  pressControls,
  renderEditor,
  saveEdit,
  sendTouches,
} from "../support/editor";
import { createMediaItem } from "../support/mediaFixtures";
import { advanceTime } from "../support/renderApp";
import { touchDown, touchMove, touchUp } from "../support/touches";

const mockOnRender = jest.fn();

jest.mock("../../app/rendering/renderTrayThumbnail");
jest.mock("../../app/screens/EditorScreen", () => {
  const { Profiler } = require("react");
  const { EditorScreen } = jest.requireActual("../../app/screens/EditorScreen");
  return {
    EditorScreen: (props) => (
      <Profiler id="editor" onRender={mockOnRender}>
        <EditorScreen {...props} />
      </Profiler>
    ),
  };
});

const WHITE_BRUSH_RGBA = [0xff, 0xf9, 0xee, 0xff];
const LONG_DRAG = [
  touchDown(0, 150, 200),
  ...Array.from({ length: 40 }, (_, index) => touchMove(0, 160 + index * 3, 200)),
];

/** Draws the canvas's current pictures, as the UI thread does, and returns one pixel as RGBA. */
function readCanvasPixel(x, y) {
  const surface = Skia.Surface.Make(300, 400);
  const canvas = surface.getCanvas();
  for (const { props } of screen.UNSAFE_getAllByType("skPicture")) {
    canvas.drawPicture(props.picture.get());
  }
  const pixel = canvas.readPixels(x, y, {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  surface.dispose();
  return [...pixel];
}

describe.each([
  ["draws", ["Draw"]],
  ["selects and moves a sticker", ["Stickers", "Crown", "Filters"]],
])("while a finger %s", (_, controlNames) => {
  const drawEditRecipe = jest.spyOn(recipeDrawing, "drawEditRecipe");

  beforeEach(async () => {
    await renderEditor();
    await pressControls(...controlNames);
    await advanceTime(1000);
    mockOnRender.mockClear();
    drawEditRecipe.mockClear();
    await sendTouches(LONG_DRAG);
  });

  test("React renders nothing until it lifts", async () => {
    expect(mockOnRender).not.toHaveBeenCalled();

    await sendTouches([touchUp(0)]);
    expect(mockOnRender).toHaveBeenCalled();
  });

  test("the committed recipe is not recorded again", () => {
    expect(drawEditRecipe).not.toHaveBeenCalled();
  });
});

test("no frame lacks a stroke while it joins the recipe", async () => {
  await renderEditor();
  await pressControls("Draw", "White");
  await sendTouches(LONG_DRAG);

  const pixels = [];
  await act(async () => {
    dispatchTouch(touchUp(0));
    pixels.push(readCanvasPixel(200, 200));
  });
  for (let elapsedMs = 0; elapsedMs < 50; elapsedMs += 1) {
    pixels.push(readCanvasPixel(200, 200));
    await advanceTime(1);
  }
  expect(pixels).toEqual(pixels.map(() => WHITE_BRUSH_RGBA));

  await pressControls("Undo");
  expect(readCanvasPixel(200, 200)).not.toEqual(WHITE_BRUSH_RGBA);
});

test("the full-size photo is read once, at Save", async () => {
  const item = createMediaItem();
  const { files } = await renderEditor({ items: [item] });
  const countFullSizeReads = () =>
    files.readBytes.mock.calls.filter(([uri]) => uri === files.getUri(item.filePath)).length;

  await pressControls("Sunny", "Ocean", "Frames", "Space");
  expect(countFullSizeReads()).toBe(0);

  await saveEdit();
  expect(countFullSizeReads()).toBe(1);
});

test("Save reuses the sticker images of the screen", async () => {
  const { files } = await renderEditor();
  await pressControls("Frames", "Space", "Stickers", "Crown");
  files.readAssetBytes.mockClear();

  await saveEdit();

  expect(files.writeTemporaryFile).toHaveBeenCalledTimes(1);
  expect(files.readAssetBytes).not.toHaveBeenCalled();
});

test("every decoded image is disposed after the Editor closes", async () => {
  const decodeImage = jest.spyOn(Skia.Image, "MakeImageFromEncoded");
  await renderEditor();
  await pressControls("Frames", "Space", "Stickers", "Crown");
  await saveEdit();
  await advanceTime(1000);

  const images = decodeImage.mock.results.map((result) => result.value);
  expect(images).not.toHaveLength(0);
  expect(images.filter((image) => !image.ref.isDeleted())).toHaveLength(0);
});
