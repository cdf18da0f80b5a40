import { Skia } from "@shopify/react-native-skia";
import { createFakeFiles } from "../../test/fakes/files";
import { addTestPhoto, getMaxDifference } from "../../test/support/skiaPixels";
import { EMPTY_RECIPE } from "../utils/editRecipe";
import { clipToVisiblePhoto, clipToVisibleSticker } from "./culling";
import { drawEditRecipe } from "./drawEditRecipe";
import { FRAME_IDS } from "./frameCatalog";
import { listRecipeStickerIds, runWithImageLoader } from "./imageLoader";
import { STICKER_IDS } from "./stickerCatalog";
import { renderPixels } from "./surface";

// Mipmaps spread a small sticker's edge slightly across the boundary of its traced regions.
const CHANNEL_TOLERANCE = 16;

function createSticker(stickerId) {
  return { stickerId, x: 0.45, y: 0.55, scale: 0.9, rotation: 0.7 };
}

async function getCullingDifference(recipeFields, size) {
  const files = createFakeFiles();
  const uri = await addTestPhoto(files, { ...size, color: "magenta" });
  const recipe = { ...EMPTY_RECIPE, ...recipeFields };
  return runWithImageLoader(files, async (imageLoader) => {
    const photo = await imageLoader.loadPhoto(uri);
    const stickerImages = await imageLoader.loadStickerImages(listRecipeStickerIds(recipe));
    const renderRecipe = (isCullingEnabled) =>
      renderPixels(size, (canvas) =>
        drawEditRecipe(canvas, { photo, recipe, stickerImages, size, isCullingEnabled }),
      );
    return getMaxDifference(await renderRecipe(true), await renderRecipe(false));
  });
}

async function getUnclippedFraction(applyClip) {
  const size = { width: 100, height: 100 };
  const pixels = await renderPixels(size, (canvas) => {
    applyClip(canvas, size);
    canvas.drawColor(Skia.Color("white"));
  });
  return pixels.filter(Boolean).length / pixels.length;
}

describe("culling", () => {
  test.each(STICKER_IDS)("does not visibly change sticker %s", async (stickerId) => {
    const stickers = [createSticker(stickerId)];

    const difference = await getCullingDifference({ stickers }, { width: 200, height: 220 });

    expect(difference).toBeLessThanOrEqual(CHANNEL_TOLERANCE);
  });

  test("does not visibly change overlapping stickers", async () => {
    const stickers = ["soccer-ball", "crown", "moustache"].map(createSticker);

    const difference = await getCullingDifference({ stickers }, { width: 200, height: 220 });

    expect(difference).toBeLessThanOrEqual(CHANNEL_TOLERANCE);
  });

  test.each(FRAME_IDS)("does not visibly change frame %s", async (frameId) => {
    const difference = await getCullingDifference({ frameId }, { width: 450, height: 600 });

    expect(difference).toBeLessThanOrEqual(CHANNEL_TOLERANCE);
  });

  test("clipToVisibleSticker excludes the transparent part of a flat sticker", async () => {
    const sticker = createSticker("moustache");

    const fraction = await getUnclippedFraction((canvas, size) =>
      clipToVisibleSticker(canvas, { sticker, size }),
    );

    expect(fraction).toBeLessThan(0.35);
  });

  test("clipToVisiblePhoto excludes the area under a frame and a sticker", async () => {
    const recipe = { ...EMPTY_RECIPE, frameId: "snow", stickers: [createSticker("soccer-ball")] };

    const fraction = await getUnclippedFraction((canvas, size) =>
      clipToVisiblePhoto(canvas, { recipe, size }),
    );

    expect(fraction).toBeLessThan(0.5);
  });
});
