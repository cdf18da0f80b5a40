import Constants from "expo-constants";
import * as SplashScreen from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { AccessibilityInfo, AppState, BackHandler, Linking, Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { colors } from "../theme";
import { logError } from "../utils/logError";

function subscribe(emitter, eventName, listener) {
  const subscription = emitter.addEventListener(eventName, listener);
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
    SafeAreaProvider,
    getAppState: () => AppState.currentState,
    subscribeToAppState: (listener) => subscribe(AppState, "change", listener),
    subscribeToBackPress: (listener) => subscribe(BackHandler, "hardwareBackPress", listener),
    hideSplashScreen: () => SplashScreen.hide(),
    announce: (text) => AccessibilityInfo.announceForAccessibility(text),
    openSettings: () => Linking.openSettings(),
  };
}
