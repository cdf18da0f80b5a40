import { createFakeFiles } from "../../test/fakes/files";
import { trackSkiaObjects } from "../../test/support/skiaObjects";
import { addTestPhoto, decodeBitmap, getColor, getColorName } from "../../test/support/skiaPixels";
import * as jpegColorProfile from "../utils/jpegColorProfile";
import { renderCollage } from "./renderCollage";

const COLORS = ["red", "green", "blue", "yellow", "cyan", "magenta"];

describe("renderCollage", () => {
  const files = createFakeFiles();
  // CanvasKit, unlike the phone's Skia, embeds a profile of its own, so the result cannot show this.
  const copyColorProfile = jest.spyOn(jpegColorProfile, "copyColorProfile");
  let photoUris;
  let bitmap;
  let skiaObjects;

  // A collage has 4.9 megapixels, so the tests share one.
  beforeAll(async () => {
    photoUris = await Promise.all(
      COLORS.map((color) => addTestPhoto(files, { width: 60, height: 80, color })),
    );
    skiaObjects = await trackSkiaObjects(async () => {
      bitmap = await decodeBitmap(await renderCollage({ files, photoUris, frameId: "jungle" }));
    });
  });

  test("arranges the photos in reading order, two per row", () => {
    const cellColors = [0.22, 0.48, 0.74].flatMap((y) =>
      [0.3, 0.7].map((x) => getColorName(bitmap, x, y)),
    );

    expect(cellColors).toEqual(COLORS);
  });

  test("draws the frame along the edge", () => {
    const [red, green] = getColor(bitmap, 0.01, 0.5);

    expect(green).toBeGreaterThan(red);
  });

  test("takes its colour profile from the first photo", async () => {
    expect(copyColorProfile.mock.lastCall[0]).toEqual(await files.readBytes(photoUris[0]));
  });

  test("leaves no Skia object undisposed", () => {
    expect(skiaObjects.undisposed).toEqual([]);
  });

  test("rejects without a leak when a photo is missing", async () => {
    const options = { files, photoUris: photoUris.with(1, "file:///missing.jpg"), frameId: "sea" };

    const { undisposed } = await trackSkiaObjects(() =>
      expect(renderCollage(options)).rejects.toThrow("file:///missing.jpg"),
    );

    expect(undisposed).toEqual([]);
  });

  test("rejects a photo count other than six", async () => {
    const promise = renderCollage({ files, photoUris: photoUris.slice(1), frameId: "sea" });

    await expect(promise).rejects.toThrow("expected 6 photoUris, found 5");
  });
});
