import { Skia } from "@shopify/react-native-skia";
import sharp from "sharp";
import { createFakeFiles } from "../../test/fakes/files";
import { trackSkiaObjects } from "../../test/support/skiaObjects";
import { addTestPhoto, getColor, getColorName } from "../../test/support/skiaPixels";
import { saveTestPhoto } from "../../test/support/skiaRendering";
import { FILTER_IDS } from "./filterCatalog";
import { FRAME_IDS } from "./frameCatalog";
import { getCyclicValue } from "./frames/geometry";
import { renderEditedPhoto } from "./renderEditedPhoto";

const PORTRAIT = { width: 240, height: 320 };
const LANDSCAPE = { width: 320, height: 240 };
const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

const RECIPE = {
  filterId: null,
  frameId: "instant",
  strokes: [{ color: "#FF00FF", width: 0.06, points: [0.2, 0.6, 0.4, 0.6] }],
  stickers: [{ stickerId: "clown-nose", x: 0.7, y: 0.3, scale: 0.15, rotation: 0 }],
};

afterEach(() => jest.restoreAllMocks());

describe.each([
  ["portrait", PORTRAIT],
  ["landscape", LANDSCAPE],
])("renderEditedPhoto on a %s photo", (_name, size) => {
  test.each(EXIF_ORIENTATIONS)("writes EXIF orientation %i upright", async (orientation) => {
    const quadrantColors = ["red", "green", "blue", "yellow"];

    const bitmap = await saveTestPhoto({ ...size, orientation, quadrantColors });

    expect(bitmap).toMatchObject(size);
    expect([
      getColorName(bitmap, 0.25, 0.25),
      getColorName(bitmap, 0.75, 0.25),
      getColorName(bitmap, 0.25, 0.75),
      getColorName(bitmap, 0.75, 0.75),
    ]).toEqual(quadrantColors);
  });

  test.each(EXIF_ORIENTATIONS)(
    "draws each layer at its recipe position for EXIF orientation %i",
    async (orientation) => {
      const quadrantColors = ["blue", "green", "black", "cyan"];

      const bitmap = await saveTestPhoto({ ...size, orientation, quadrantColors }, RECIPE);

      const [stickerRed, stickerGreen] = getColor(bitmap, 0.7, 0.3);
      expect(stickerRed).toBeGreaterThan(2 * stickerGreen);
      expect({
        photo: getColorName(bitmap, 0.3, 0.3),
        frame: getColorName(bitmap, 0.5, 0.02),
        stroke: getColorName(bitmap, 0.3, 0.6),
      }).toEqual({ photo: "blue", frame: "white", stroke: "magenta" });
    },
  );
});

describe("renderEditedPhoto", () => {
  let files;
  let sourceUri;

  beforeEach(async () => {
    files = createFakeFiles();
    sourceUri = await addTestPhoto(files, { width: 60, height: 80, orientation: 6 });
  });

  test.each([
    [3000, 100, 3000, 100],
    [4000, 100, 3000, 75],
    [100, 4032, 74, 3000],
    [9000, 1, 3000, 1],
  ])("saves %i×%i pixels as %i×%i", async (width, height, expectedWidth, expectedHeight) => {
    const bitmap = await saveTestPhoto({ width, height });

    expect(bitmap).toMatchObject({ width: expectedWidth, height: expectedHeight });
  });

  test("writes a JPEG without the source's EXIF data", async () => {
    const bytes = await renderEditedPhoto({ files, sourceUri, recipe: RECIPE });

    const { format, exif } = await sharp(Buffer.from(bytes)).metadata();
    expect({ format, exif }).toEqual({ format: "jpeg", exif: undefined });
  });

  test("decodes the photo and a repeated sticker once each", async () => {
    const recipe = { ...RECIPE, frameId: null, stickers: Array(20).fill(RECIPE.stickers[0]) };

    const { created } = await trackSkiaObjects(() =>
      renderEditedPhoto({ files, sourceUri, recipe }),
    );

    expect(created.filter((name) => name === "MakeImageFromEncoded")).toHaveLength(2);
  });

  test("leaves no Skia object undisposed after 30 saves", async () => {
    const { created, undisposed } = await trackSkiaObjects(async () => {
      for (let index = 0; index < 30; index += 1) {
        const filterId = getCyclicValue(FILTER_IDS, index);
        const frameId = getCyclicValue(FRAME_IDS, index);
        await renderEditedPhoto({ files, sourceUri, recipe: { ...RECIPE, filterId, frameId } });
      }
    });

    expect(created.filter((name) => name === "makeImageSnapshot")).toHaveLength(30);
    expect(undisposed).toEqual([]);
  });

  test("rejects without a leak when the source is not an image", async () => {
    const { uri } = files.addTemporaryFile({ bytes: Uint8Array.of(1, 2, 3) });

    const { undisposed } = await trackSkiaObjects(() =>
      expect(renderEditedPhoto({ files, sourceUri: uri, recipe: RECIPE })).rejects.toThrow(
        `${uri} (3 bytes) is not an image`,
      ),
    );

    expect(undisposed).toEqual([]);
  });

  test("rejects without a leak when the surface cannot be allocated", async () => {
    jest.spyOn(Skia.Surface, "Make").mockReturnValue(null);

    const { undisposed } = await trackSkiaObjects(() =>
      expect(renderEditedPhoto({ files, sourceUri, recipe: RECIPE })).rejects.toThrow(
        "cannot allocate 60×80 pixels",
      ),
    );

    expect(undisposed).toEqual([]);
  });
});
