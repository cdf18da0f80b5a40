import { compareNewestFirst, getNextCreatedAt } from "./mediaOrder";

const NOW = "2027-01-08T12:00:00.000Z";

test("compareNewestFirst orders equal createdAt values by id", () => {
  const items = ["b", "c", "a"].map((id) => ({ id, createdAt: NOW }));

  expect(items.sort(compareNewestFirst).map((item) => item.id)).toEqual(["c", "b", "a"]);
});

test("getNextCreatedAt is the current time when there is no item", () => {
  expect(getNextCreatedAt(null, Date.parse(NOW))).toBe(NOW);
});

test.each([
  ["in the past", "2027-01-08T11:00:00.000Z", NOW],
  ["from the same millisecond", NOW, "2027-01-08T12:00:00.001Z"],
  ["hours ahead", "2027-01-08T20:00:00.000Z", "2027-01-08T20:00:00.001Z"],
  ["years ahead", "2037-01-08T12:00:00.000Z", NOW],
])("getNextCreatedAt after an item %s (%s) is %s", (_, createdAt, expected) => {
  expect(getNextCreatedAt({ createdAt }, Date.parse(NOW))).toBe(expected);
});
