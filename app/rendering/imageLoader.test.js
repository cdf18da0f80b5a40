import { createFakeFiles } from "../../test/fakes/files";
import { createSamplePhoto } from "../../test/fakes/sampleMedia";
import { trackSkiaObjects } from "../../test/support/skiaObjects";
import { createImageLoader, listRecipeStickerIds } from "./imageLoader";

describe("createImageLoader", () => {
  let files;
  let imageLoader;

  beforeEach(() => {
    files = createFakeFiles();
    imageLoader = createImageLoader(files);
  });

  afterEach(() => imageLoader.dispose());

  test("keeps one image for concurrent loads of a sticker", async () => {
    const { undisposed } = await trackSkiaObjects(() =>
      Promise.all([imageLoader.loadStickerImages(["fox"]), imageLoader.loadStickerImages(["fox"])]),
    );

    expect(undisposed).toEqual(["MakeImageFromEncoded"]);
  });

  test("omits sticker ids that are not in the catalog", async () => {
    const stickerImages = await imageLoader.loadStickerImages(["fox", "unknown"]);

    expect(Object.keys(stickerImages)).toEqual(["fox"]);
  });

  test("reads a photo again after a failed load", async () => {
    const uri = files.getUri("photo.jpg");
    await expect(imageLoader.loadPhoto(uri)).rejects.toThrow(uri);
    const samplePhoto = createSamplePhoto();
    files.addDocumentFile("photo.jpg", samplePhoto);

    const photo = await imageLoader.loadPhoto(uri);

    expect(photo.width()).toBe(samplePhoto.widthPx);
  });

  test("disposes an image that was still loading when dispose was called", async () => {
    const { undisposed } = await trackSkiaObjects(() =>
      Promise.all([imageLoader.loadStickerImages(["fox"]), imageLoader.dispose()]),
    );

    expect(undisposed).toEqual([]);
  });
});

test("listRecipeStickerIds includes the stickers of the frame", () => {
  const stickerIds = listRecipeStickerIds({ stickers: [{ stickerId: "fox" }], frameId: "instant" });

  expect(stickerIds).toEqual(["fox", "sparkling-heart"]);
});
