import { useWindowDimensions } from "react-native";
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context";
import { useScenario } from "../scenario/scenarioStore";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Returns the insets of a typical device with this screen size. */
function getDeviceInsets({ width, height }) {
  const isTablet = Math.min(width, height) >= 600;
  if (isTablet) return { ...NO_INSETS, top: 24, bottom: 20 };
  const hasHomeButton = height < 700;
  return hasHomeButton ? { ...NO_INSETS, top: 20 } : { ...NO_INSETS, top: 47, bottom: 34 };
}

export function SimulatedSafeAreaProvider({ children }) {
  const { width, height } = useWindowDimensions();
  const hasInsets = useScenario((scenario) => scenario.insets);

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={hasInsets ? getDeviceInsets({ width, height }) : NO_INSETS}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
