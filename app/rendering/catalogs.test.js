import { getColor, getColorName, getMaxDifference } from "../../test/support/skiaPixels";
import { saveTestPhoto } from "../../test/support/skiaRendering";
import artworkNames from "../locales/en/artwork.json";
import { FILTER_IDS } from "./filterCatalog";
import { FRAME_IDS, listFrameStickerIds } from "./frameCatalog";
import { listSteps } from "./frames/geometry";
import { STICKER_IDS } from "./stickerCatalog";

test.each([
  ["filters", FILTER_IDS],
  ["frames", FRAME_IDS],
  ["stickers", STICKER_IDS],
])("the locale names exactly the %s of the catalog", (group, ids) => {
  expect(Object.keys(artworkNames[group]).sort()).toEqual([...ids].sort());
});

describe("stickerCatalog", () => {
  test("has at least 60 stickers", () => {
    expect(STICKER_IDS.length).toBeGreaterThanOrEqual(60);
  });

  test("has an even count, to fill both rows of the tray", () => {
    expect(STICKER_IDS.length % 2).toBe(0);
  });
});

describe("filterCatalog", () => {
  async function sampleDiagonal(filterId) {
    const bitmap = await saveTestPhoto({ width: 32, height: 32, color: "grey" }, { filterId });
    return [0.1, 0.5, 0.9].flatMap((position) => getColor(bitmap, position, position));
  }

  test("has 8 filters", () => {
    expect(FILTER_IDS).toHaveLength(8);
  });

  test.each(FILTER_IDS)("%s differs from no filter and from every other", async (filterId) => {
    const samples = await sampleDiagonal(filterId);

    for (const otherId of [null, ...FILTER_IDS].filter((id) => id !== filterId)) {
      expect(getMaxDifference(samples, await sampleDiagonal(otherId))).toBeGreaterThan(30);
    }
  });
});

describe("frameCatalog", () => {
  test("has 10 frames", () => {
    expect(FRAME_IDS).toHaveLength(10);
  });

  test("uses only bundled stickers", () => {
    expect(STICKER_IDS).toEqual(expect.arrayContaining(FRAME_IDS.flatMap(listFrameStickerIds)));
  });

  describe.each([
    { width: 180, height: 240 },
    { width: 320, height: 180 },
    { width: 180, height: 180 },
  ])("at $width×$height", (size) => {
    const edgePoints = listSteps(0.01, 0.99, 0.05).flatMap((position) => [
      [position, 0.01],
      [position, 0.99],
      [0.01, position],
      [0.99, position],
    ]);
    const centerSteps = listSteps(0.35, 0.65, 0.05);
    const centerPoints = centerSteps.flatMap((x) => centerSteps.map((y) => [x, y]));

    test.each(FRAME_IDS)("%s covers all four edges and not the centre", async (frameId) => {
      const bitmap = await saveTestPhoto({ ...size, color: "magenta" }, { frameId });

      const isPhotoVisible = ([x, y]) => getColorName(bitmap, x, y) === "magenta";
      expect([...edgePoints, ...centerPoints].filter(isPhotoVisible)).toEqual(centerPoints);
    });
  });
});
