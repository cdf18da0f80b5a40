import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { AppContext } from "./context/AppContext";
import { useStartup } from "./hooks/useStartup";
import { i18n } from "./locales/i18n";
import { RootNavigator } from "./navigation/RootNavigator";
import { CrashScreen } from "./screens/CrashScreen";
import { NewerDataScreen } from "./screens/NewerDataScreen";
import { createStores } from "./stores/createStores";

function AppContent() {
  const status = useStartup();

  if (status === "loading") return null;
  return status === "newerData" ? <NewerDataScreen /> : <RootNavigator />;
}

/** The whole app. `services` holds every device capability; see docs/architecture.md. */
export function App({ services }) {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  const { SafeAreaProvider, hideSplashScreen } = services.system;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <AppContext value={context}>
            <StatusBar style="light" />
            <ErrorBoundary FallbackComponent={CrashScreen} onError={hideSplashScreen}>
              <AppContent />
            </ErrorBoundary>
          </AppContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
