import { getRotationFromAcceleration, normalizeDegrees } from "./rotation";

test.each([
  [-360, 0],
  [-90, 270],
  [450, 90],
])("normalizeDegrees maps %i to %i", (degrees, expected) => {
  expect(normalizeDegrees(degrees)).toBe(expected);
});

describe.each([
  ["ios", 1],
  ["android", -1],
])("getRotationFromAcceleration on %s", (platform, sign) => {
  test.each([
    ["upright", [0, -1, 0], 0],
    ["with its right edge down", [1, 0, 0], 90],
    ["upside down", [0, 1, 0], 180],
    ["with its left edge down", [-1, 0, 0], 270],
    ["turned by 40°", [0.64, -0.77, 0], 0],
    ["turned by 50°", [0.77, -0.64, 0], 90],
    ["sideways and pointing 60° down", [0.5, 0, -0.87], 90],
    ["almost flat", [0.3, 0, -0.95], null],
    ["in free fall", [0, 0, 0], null],
  ])("classifies a device %s", (_description, [x, y, z], expected) => {
    const acceleration = { x: x * sign, y: y * sign, z: z * sign };

    expect(getRotationFromAcceleration(acceleration, platform)).toBe(expected);
  });
});
