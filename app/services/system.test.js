import * as SplashScreen from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { AccessibilityInfo, BackHandler, Linking } from "react-native";
import { PLATFORMS, setNativeAppState, setPlatform } from "../../test/fakes/native/environment";
import { colors } from "../theme";
import { createSystemService } from "./system";

jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" } }));
jest.mock("expo-splash-screen", () => ({
  preventAutoHideAsync: jest.fn(async () => {}),
  hide: jest.fn(),
}));
jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));

let system;

beforeEach(() => {
  jest.clearAllMocks();
  setNativeAppState("active");
  system = createSystemService({ supportEmail: "" });
});

describe("system", () => {
  test.each(PLATFORMS)("describes the build on %s", (platform) => {
    setPlatform(platform);
    const supportEmail = "help@example.com";

    expect(createSystemService({ supportEmail })).toMatchObject({
      platform,
      appVersion: "1.2.3",
      supportEmail,
    });
  });

  test("maps an empty supportEmail to null", () => {
    expect(system.supportEmail).toBeNull();
  });

  test("keeps the splash screen on creation", () => {
    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  test("sets the root view's background colour", () => {
    expect(setBackgroundColorAsync).toHaveBeenCalledWith(colors.background);
  });

  test.each([
    ["hideSplashScreen", SplashScreen.hide, []],
    ["announce", AccessibilityInfo.announceForAccessibility, ["7 times 8"]],
    ["openSettings", Linking.openSettings, []],
  ])("%s calls its library function", (method, libraryFunction, args) => {
    system[method](...args);

    expect(libraryFunction.mock.calls).toEqual([args]);
  });

  test("subscribeToAppState reports changes until unsubscribed", () => {
    const listener = jest.fn();
    const unsubscribe = system.subscribeToAppState(listener);

    setNativeAppState("background");
    unsubscribe();
    setNativeAppState("active");

    expect(listener.mock.calls).toEqual([["background"]]);
  });

  test("subscribeToBackPress adds and removes a BackHandler listener", () => {
    const listener = jest.fn();
    const remove = jest.fn();
    jest.spyOn(BackHandler, "addEventListener").mockReturnValueOnce({ remove });

    const unsubscribe = system.subscribeToBackPress(listener);
    unsubscribe();

    expect(BackHandler.addEventListener).toHaveBeenCalledWith("hardwareBackPress", listener);
    expect(remove).toHaveBeenCalledTimes(1);
  });
});
