import Constants from "expo-constants";
import * as SplashScreen from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { AccessibilityInfo, BackHandler, Linking, Platform } from "react-native";
import { colors } from "../theme";
import { logError } from "../utils/logError";
import { getAppState, subscribeToAppState } from "./appState";
import { DeviceSafeAreaProvider } from "./DeviceSafeAreaProvider";

function subscribeToBackPress(listener) {
  const subscription = BackHandler.addEventListener("hardwareBackPress", listener);
  return () => subscription.remove();
}

/** Call before the first render: the splash screen then stays until `hideSplashScreen`. */
export function createSystemService({ supportEmail }) {
  SplashScreen.preventAutoHideAsync().catch(logError);
  setBackgroundColorAsync(colors.background).catch(logError);

  return {
    platform: Platform.OS,
    appVersion: Constants.expoConfig.version,
    supportEmail: supportEmail || null,
    SafeAreaProvider: DeviceSafeAreaProvider,
    getAppState,
    subscribeToAppState,
    subscribeToBackPress,
    hideSplashScreen: () => SplashScreen.hide(),
    announce: (text) => AccessibilityInfo.announceForAccessibility(text),
    openSettings: () => Linking.openSettings(),
  };
}
