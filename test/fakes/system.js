function subscribe(listeners, listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function createFakeSystem({ platform = "ios", supportEmail = null } = {}) {
  const appStateListeners = new Set();
  const backPressListeners = new Set();
  let appState = "active";

  return {
    platform,
    appVersion: "1.0.0",
    supportEmail,
    // The Jest mock of react-native-safe-area-context supplies insets without a provider.
    SafeAreaProvider: ({ children }) => children,
    getAppState: () => appState,
    subscribeToAppState: (listener) => subscribe(appStateListeners, listener),
    subscribeToBackPress: (listener) => subscribe(backPressListeners, listener),
    hideSplashScreen: jest.fn(),
    announce: jest.fn(),
    openSettings: jest.fn(async () => {}),

    setAppState(state) {
      appState = state;
      [...appStateListeners].forEach((listener) => listener(state));
    },
    /** Returns whether a listener consumed the press. */
    pressBack: () => [...backPressListeners].reverse().some((listener) => listener()),
  };
}
