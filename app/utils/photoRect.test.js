import { getPhotoRect } from "./photoRect";

const STAGE_SIZE = { width: 400, height: 420 };
const MARGIN = { x: 20, y: 10 };

test.each([
  ["portrait", { widthPx: 3000, heightPx: 4000 }, { x: 50, y: 10, width: 300, height: 400 }],
  ["landscape", { widthPx: 4000, heightPx: 3000 }, { x: 20, y: 75, width: 360, height: 270 }],
  ["small square", { widthPx: 10, heightPx: 10 }, { x: 20, y: 30, width: 360, height: 360 }],
])("getPhotoRect fits and centres a %s photo", (_, photoSize, expectedRect) => {
  expect(getPhotoRect(photoSize, STAGE_SIZE, MARGIN)).toEqual(expectedRect);
});

test("getPhotoRect returns a positive size for an empty stage", () => {
  const rect = getPhotoRect({ widthPx: 30, heightPx: 40 }, { width: 0, height: 0 }, MARGIN);
  expect(rect).toMatchObject({ width: 1, height: 1 });
});
