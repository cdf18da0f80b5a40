import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect } from "react";
import { useServices } from "../context/AppContext";
import { useMaintenance } from "../hooks/useMaintenance";
import { CameraScreen } from "../screens/CameraScreen";
import { EditorScreen } from "../screens/EditorScreen";
import { GalleryScreen } from "../screens/GalleryScreen";
import { HuntCardScreen } from "../screens/HuntCardScreen";
import { HuntPickerScreen } from "../screens/HuntPickerScreen";
import { SettingsGateScreen } from "../screens/SettingsGateScreen";
import { SlideshowScreen } from "../screens/SlideshowScreen";
import { ViewerScreen } from "../screens/ViewerScreen";
import { colors, durations } from "../theme";
import { ParentNavigator } from "./ParentNavigator";

const Stack = createNativeStackNavigator();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: "fade",
  animationDuration: durations.normal,
  // A child's grip on the screen's edge would trigger the back swipe.
  gestureEnabled: false,
};

// The Viewer animates itself out of its tile, over the Gallery.
const VIEWER_OPTIONS = { presentation: "transparentModal", animation: "none" };

// iOS shows any screen above a modal as a sheet, unless it is a full-screen modal.
const FULL_SCREEN_OPTIONS = { presentation: "fullScreenModal" };

/** The container has no `linking` and no persisted state, so that no URL opens a parent screen. */
export function RootNavigator() {
  const { system } = useServices();
  const navigationRef = useNavigationContainerRef();
  useMaintenance();

  // NavigationContainer listens only to the native BackHandler, which a stand-in `system` bypasses.
  useEffect(() => {
    return system.subscribeToBackPress(() => {
      if (!navigationRef.canGoBack()) return false;
      navigationRef.goBack();
      return true;
    });
  }, [system, navigationRef]);

  return (
    <NavigationContainer ref={navigationRef} theme={THEME}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen name="Gallery" component={GalleryScreen} />
        <Stack.Screen name="Viewer" component={ViewerScreen} options={VIEWER_OPTIONS} />
        <Stack.Screen name="Editor" component={EditorScreen} options={FULL_SCREEN_OPTIONS} />
        <Stack.Screen name="Slideshow" component={SlideshowScreen} />
        <Stack.Screen name="HuntPicker" component={HuntPickerScreen} />
        <Stack.Screen name="HuntCard" component={HuntCardScreen} />
        <Stack.Screen name="SettingsGate" component={SettingsGateScreen} />
        <Stack.Screen name="Parent" component={ParentNavigator} options={FULL_SCREEN_OPTIONS} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
