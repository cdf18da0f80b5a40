import { createGalleryRows } from "./galleryRows";

const createItem = (id, localDateTime) => ({
  id,
  createdAt: new Date(localDateTime).toISOString(),
});

const describeRows = (rows) => rows.map((row) => row.itemIds ?? "heading");

describe("createGalleryRows", () => {
  test("fills rows up to columnCount", () => {
    const items = ["a", "b", "c", "d"].map((id) => createItem(id, "2027-01-08T12:00"));

    expect(describeRows(createGalleryRows(items, 3))).toEqual(["heading", ["a", "b", "c"], ["d"]]);
  });

  test("starts a heading at local midnight", () => {
    const items = [
      createItem("a", "2027-01-08T09:00"),
      createItem("b", "2027-01-08T00:00"),
      createItem("c", "2027-01-07T23:59"),
    ];

    expect(describeRows(createGalleryRows(items, 3))).toEqual([
      "heading",
      ["a", "b"],
      "heading",
      ["c"],
    ]);
  });
});
