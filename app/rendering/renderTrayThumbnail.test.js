import { createFakeFiles } from "../../test/fakes/files";
import {
  addTestPhoto,
  decodeBitmap,
  getColorName,
  getContentBounds,
} from "../../test/support/skiaPixels";
import { EMPTY_RECIPE } from "../utils/editRecipe";
import { runWithImageLoader } from "./imageLoader";
import { renderEditedPhoto } from "./renderEditedPhoto";
import { renderTrayThumbnail } from "./renderTrayThumbnail";

/** Adds a black 400×200 photo that has a white disc, 80 px wide, at its centre. */
async function addPhotoWithDisc(files) {
  const sourceUri = await addTestPhoto(files, { width: 400, height: 200 });
  const strokes = [{ color: "#FFFFFF", width: 0.4, points: [0.5, 0.5] }];
  const bytes = await renderEditedPhoto({ files, sourceUri, recipe: { ...EMPTY_RECIPE, strokes } });
  return files.addTemporaryFile({ bytes }).uri;
}

async function renderThumbnailBitmap(effect) {
  const files = createFakeFiles();
  const dataUri = await runWithImageLoader(files, async (imageLoader) => {
    const photo = await imageLoader.loadPhoto(await addPhotoWithDisc(files));
    return renderTrayThumbnail({
      imageLoader,
      photo,
      size: { width: 100, height: 100 },
      ...effect,
    });
  });
  return decodeBitmap(Buffer.from(dataUri.replace("data:image/jpeg;base64,", ""), "base64"));
}

describe("renderTrayThumbnail", () => {
  test("crops the centre of the photo without stretching it", async () => {
    const bitmap = await renderThumbnailBitmap({});

    expect(getContentBounds(bitmap)).toEqual({ centerX: 50, centerY: 50, width: 40, height: 40 });
  });

  test("applies filterId", async () => {
    const bitmap = await renderThumbnailBitmap({ filterId: "galaxy" });

    expect(getColorName(bitmap, 0.1, 0.1)).not.toBe("black");
  });

  test("fits frameId to the size", async () => {
    const bitmap = await renderThumbnailBitmap({ frameId: "instant" });

    expect(getColorName(bitmap, 0.02, 0.4)).toBe("white");
    expect(getColorName(bitmap, 0.98, 0.4)).toBe("white");
  });
});
