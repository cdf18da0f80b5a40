import packageJson from "../../package.json";
import { getScenario, subscribeToParameter, updateScenario } from "../scenario/scenarioStore";
import { PermissionSwitches } from "../systemUi/PermissionSwitches";
import { showSystemDialog, showSystemNote } from "../systemUi/systemUiStore";
import { recordDeviceEvent } from "./deviceEvents";
import { SimulatedSafeAreaProvider } from "./SimulatedSafeAreaProvider";

const backPressListeners = new Set();

/** Presses Android's Back button. Returns whether a listener consumed the press. */
export function pressBack() {
  const isConsumed = [...backPressListeners].reverse().some((listener) => listener());
  if (!isConsumed) showSystemNote("Simulated Back: not handled by the app");
  return isConsumed;
}

export function createSystem() {
  return {
    platform: getScenario().os,
    appVersion: packageJson.version,
    supportEmail: "support@example.com",
    SafeAreaProvider: SimulatedSafeAreaProvider,
    getAppState: () => getScenario().appState,
    subscribeToAppState: (listener) => subscribeToParameter("appState", listener),
    hideSplashScreen: () => document.body.setAttribute("data-launched", ""),
    announce: (text) => recordDeviceEvent("announcement", text),

    subscribeToBackPress(listener) {
      backPressListeners.add(listener);
      return () => {
        backPressListeners.delete(listener);
      };
    },

    // As on a phone, this resolves when the settings open, not when the user returns.
    async openSettings() {
      updateScenario({ appState: "background" });
      showSystemDialog({
        title: "Settings",
        content: <PermissionSwitches />,
        actions: ["Back to Glowbug"],
      }).then(() => updateScenario({ appState: "active" }));
    },
  };
}
