import { formatBytes, formatDuration } from "./format";

test.each([
  [0, "0:00"],
  [4.96, "0:05"],
  [59.6, "1:00"],
  [605, "10:05"],
])("formatDuration(%d) is %s", (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [250_000_000, "250\u00A0MB"],
  [1_234_000_000, "1.2\u00A0GB"],
  [2_000_000_000, "2\u00A0GB"],
])("formatBytes(%d) is %s", (bytes, expected) => {
  expect(formatBytes(bytes)).toBe(expected);
});
