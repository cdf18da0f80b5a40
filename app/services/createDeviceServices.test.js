import { createFakeServices } from "../../test/fakes/createFakeServices";
import { createDeviceServices } from "./createDeviceServices";

// These libraries throw on import without their native modules.
jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-audio", () => ({}));
jest.mock("expo-image", () => ({}));
jest.mock("expo-media-library", () => ({}));
jest.mock("expo-video", () => ({}));

function listMembers(services) {
  return Object.entries(services).flatMap(([serviceName, service]) =>
    Object.keys(service).map((memberName) => `${serviceName}.${memberName}`),
  );
}

describe("createDeviceServices", () => {
  test("builds the same services as createFakeServices", () => {
    expect(Object.keys(createDeviceServices())).toEqual(Object.keys(createFakeServices()));
  });

  test("has no member that the fakes lack", () => {
    expect(listMembers(createFakeServices())).toEqual(
      expect.arrayContaining(listMembers(createDeviceServices())),
    );
  });
});
