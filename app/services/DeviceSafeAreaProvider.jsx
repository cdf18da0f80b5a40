import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

/** Without `initialMetrics`, start-up would wait for the provider's first native layout. */
export function DeviceSafeAreaProvider({ children }) {
  return <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>;
}
