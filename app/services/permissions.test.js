import { Camera } from "expo-camera";
import * as MediaLibrary from "expo-media-library";
import { Platform } from "react-native";
import { setPlatform } from "../../test/fakes/native/environment";
import { permissions } from "./permissions";

jest.mock("expo-camera", () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
}));
jest.mock("expo-media-library", () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function setSystemVersion(platform, version) {
  setPlatform(platform);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
}

describe.each([
  ["ios", "30.0"],
  ["android", 29],
])("permissions on %s %s", (platform, version) => {
  beforeEach(() => setSystemVersion(platform, version));

  test.each([
    ["getStatus", "camera", Camera.getCameraPermissionsAsync, []],
    ["request", "camera", Camera.requestCameraPermissionsAsync, []],
    ["getStatus", "microphone", Camera.getMicrophonePermissionsAsync, []],
    ["request", "microphone", Camera.requestMicrophonePermissionsAsync, []],
    ["getStatus", "photoLibrary", MediaLibrary.getPermissionsAsync, [true, []]],
    ["request", "photoLibrary", MediaLibrary.requestPermissionsAsync, [true, []]],
  ])("%s(%j) calls its library function", async (method, name, libraryFunction, args) => {
    libraryFunction.mockResolvedValue({ granted: true, canAskAgain: true });

    expect(await permissions[method](name)).toBe("granted");
    expect(libraryFunction.mock.calls).toEqual([args]);
  });

  test.each([
    [true, "undetermined"],
    [false, "denied"],
  ])("maps an ungranted permission with canAskAgain %s to %s", async (canAskAgain, expected) => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

    expect(await permissions.getStatus("camera")).toBe(expected);
  });
});

test.each([
  ["getStatus", MediaLibrary.getPermissionsAsync],
  ["request", MediaLibrary.requestPermissionsAsync],
])(
  "%s grants photoLibrary without a library call on Android API 30",
  async (method, libraryFunction) => {
    setSystemVersion("android", 30);

    expect(await permissions[method]("photoLibrary")).toBe("granted");
    expect(libraryFunction).not.toHaveBeenCalled();
  },
);
