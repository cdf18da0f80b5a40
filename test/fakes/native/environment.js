// Controls for the tests of app/services, which run below the `services` object.
import { act } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";

export const PLATFORMS = ["ios", "android"];

const appStateListeners = new Set();

export function setPlatform(platform) {
  jest.replaceProperty(Platform, "OS", platform);
}

export function setNativeAppState(appState) {
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  AppState.currentState = appState;
  act(() => appStateListeners.forEach((listener) => listener(appState)));
}

export function flushPromises() {
  return act(async () => {});
}
