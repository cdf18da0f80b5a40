import { createMediaItem } from "../../test/support/mediaFixtures";
import { listStorageWarnings, measureStorageUsage } from "./storageUsage";

const createPhoto = (bytes) => createMediaItem({ bytes });
const createStarredItem = (bytes) => createMediaItem({ bytes, starred: true });

describe("measureStorageUsage", () => {
  test("counts each item in exactly one category", () => {
    const video = createMediaItem({ kind: "video", bytes: 100 });
    const starredVideo = createMediaItem({ kind: "video", bytes: 1000, starred: true });

    expect(
      measureStorageUsage([createPhoto(1), createStarredItem(10), video, starredVideo]),
    ).toEqual({
      bytesByCategory: { starred: 1010, photo: 1, video: 100 },
      totalBytes: 1111,
      itemCount: 4,
      starredCount: 2,
    });
  });
});

describe("listStorageWarnings", () => {
  const settings = { budgetBytes: 100, countLimit: 2, protectStarred: true };

  test.each([
    ["totals equal to the limits", [50, 50].map(createStarredItem), []],
    ["bytes above budgetBytes", [createStarredItem(100), createPhoto(1)], ["overBudget"]],
    ["a count above countLimit", [1, 1, 1].map(createPhoto), ["overLimit"]],
    ["protected bytes above budgetBytes", [createStarredItem(101)], ["starredOverBudget"]],
    ["a protected count above countLimit", [1, 1, 1].map(createStarredItem), ["starredOverLimit"]],
  ])("classifies %s", (_, items, expectedWarnings) => {
    expect(listStorageWarnings(measureStorageUsage(items), settings)).toEqual(expectedWarnings);
  });

  test("treats favourites as other items when protectStarred is false", () => {
    const usage = measureStorageUsage([50, 50, 50].map(createStarredItem));

    expect(listStorageWarnings(usage, { ...settings, protectStarred: false })).toEqual([
      "overBudget",
      "overLimit",
    ]);
  });
});
