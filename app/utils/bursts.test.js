import { createBurstPhotos } from "../../test/support/burstFixtures";
import { createMediaItem } from "../../test/support/mediaFixtures";
import { findBursts, planBurstRemoval, suggestKeptPhoto } from "./bursts";

const getBurstSizes = (items) => findBursts(items).map((burst) => burst.photos.length);

describe("burst review: findBursts", () => {
  test.each([
    { count: 5, gapMs: 3000, expectedSizes: [5] },
    { count: 4, gapMs: 1000, expectedSizes: [] },
    { count: 5, gapMs: 3001, expectedSizes: [] },
    { count: 100, gapMs: 300, expectedSizes: [100] },
  ])(
    "groups $count photos $gapMs ms apart into $expectedSizes",
    ({ count, gapMs, expectedSizes }) => {
      expect(getBurstSizes(createBurstPhotos(count, { gapMs }))).toEqual(expectedSizes);
    },
  );

  test("starts a new burst after a longer gap", () => {
    const items = [...createBurstPhotos(5), ...createBurstPhotos(7, { ageMinutes: 10 })];

    expect(getBurstSizes(items)).toEqual([5, 7]);
  });

  test.each([
    ["a video", { kind: "video" }],
    ["an edit", { sourceId: "original-id" }],
  ])("does not count %s", (_, overrides) => {
    expect(findBursts(createBurstPhotos(5, { overridesByIndex: { 2: overrides } }))).toEqual([]);
  });

  test("omits a burst whose photos are all protected", () => {
    const favourites = createBurstPhotos(5).map((photo) => ({ ...photo, starred: true }));

    expect(findBursts(favourites)).toEqual([]);
  });

  test("parses each createdAt once at 5,000 items", () => {
    const photos = createBurstPhotos(5000);
    const parseSpy = jest.spyOn(Date, "parse");

    findBursts(photos);

    expect(parseSpy).toHaveBeenCalledTimes(5000);
    parseSpy.mockRestore();
  });
});

describe("burst review: suggestKeptPhoto", () => {
  test("returns the largest file", () => {
    const photos = createBurstPhotos(5, { overridesByIndex: { 3: { bytes: 3_000_000 } } });

    expect(suggestKeptPhoto(findBursts(photos)[0])).toBe(photos[3]);
  });

  test("prefers a favourite to a larger file", () => {
    const overridesByIndex = { 1: { bytes: 3_000_000 }, 4: { starred: true } };
    const photos = createBurstPhotos(5, { overridesByIndex });

    expect(suggestKeptPhoto(findBursts(photos)[0])).toBe(photos[4]);
  });
});

describe("burst review: planBurstRemoval", () => {
  test("excludes the kept photo, favourites and originals of edits", () => {
    const photos = createBurstPhotos(5, { overridesByIndex: { 1: { starred: true } } });
    const [burst] = findBursts([createMediaItem({ sourceId: photos[2].id }), ...photos]);

    expect(planBurstRemoval(burst, photos[0].id)).toEqual([photos[3], photos[4]]);
  });
});
