import { getPhotoRect } from "./photoRect";

const STAGE_SIZE = { width: 400, height: 420 };
const MARGIN = { x: 20, y: 10 };

test.each([
  ["portrait", { width: 3000, height: 4000 }, { x: 50, y: 10, width: 300, height: 400 }],
  ["landscape", { width: 4000, height: 3000 }, { x: 20, y: 75, width: 360, height: 270 }],
  ["small square", { width: 10, height: 10 }, { x: 20, y: 30, width: 360, height: 360 }],
])("getPhotoRect fits and centres a %s photo", (_, photoSize, expectedRect) => {
  expect(getPhotoRect(photoSize, STAGE_SIZE, MARGIN)).toEqual(expectedRect);
});

test("getPhotoRect returns a positive size for an empty stage", () => {
  const rect = getPhotoRect({ width: 30, height: 40 }, { width: 0, height: 0 }, MARGIN);
  expect(rect).toMatchObject({ width: 1, height: 1 });
});
