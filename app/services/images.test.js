import { ImageManipulator } from "expo-image-manipulator";
import { createRotatedCopy, images } from "./images";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const SOURCE_URI = "file:///documents/media/1.jpg";
const COPY = { uri: "file:///cache/ImageManipulator/2.jpg", extension: "jpg" };

let context;
let image;

beforeEach(() => {
  image = {
    width: 3024,
    height: 4032,
    saveAsync: jest.fn(async () => ({ uri: COPY.uri })),
    release: jest.fn(),
  };
  context = {
    resize: jest.fn(() => context),
    rotate: jest.fn(() => context),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReset().mockReturnValue(context);
});

describe("images.createResizedCopy", () => {
  test("returns a JPEG and the size of the source", async () => {
    const copy = await images.createResizedCopy(SOURCE_URI, { maxEdgePx: 400 });

    expect(copy).toEqual({ ...COPY, sourceWidthPx: 3024, sourceHeightPx: 4032 });
    expect(image.saveAsync.mock.calls).toEqual([[{ format: "jpeg", compress: 0.85 }]]);
  });

  test("fits the longer edge to maxEdgePx with one decode", async () => {
    await images.createResizedCopy(SOURCE_URI, { maxEdgePx: 400 });

    expect(ImageManipulator.manipulate.mock.calls).toEqual([[SOURCE_URI]]);
    expect(context.resize.mock.calls).toEqual([[{ width: 300, height: 400 }]]);
  });

  test("never upscales", async () => {
    await images.createResizedCopy(SOURCE_URI, { maxEdgePx: 5000 });

    expect(context.resize).not.toHaveBeenCalled();
  });

  test("releases every native object when saving fails", async () => {
    image.saveAsync.mockRejectedValue(new Error("Disk full"));

    await expect(images.createResizedCopy(SOURCE_URI, { maxEdgePx: 400 })).rejects.toThrow("full");

    expect(context.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
  });

  test("decodes one image at a time", async () => {
    await Promise.all(
      [400, 800].map((maxEdgePx) => images.createResizedCopy(SOURCE_URI, { maxEdgePx })),
    );

    const [firstReleaseOrder] = context.release.mock.invocationCallOrder;
    const [, secondDecodeOrder] = ImageManipulator.manipulate.mock.invocationCallOrder;
    expect(secondDecodeOrder).toBeGreaterThan(firstReleaseOrder);
  });
});

test("createRotatedCopy rotates by the given degrees", async () => {
  expect(await createRotatedCopy(SOURCE_URI, 270)).toEqual(COPY);
  expect(context.rotate.mock.calls).toEqual([[270]]);
});
