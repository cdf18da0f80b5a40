import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { fadeIn, useMotion } from "../components/common/animations";
import { Gate } from "../components/gate/Gate";
import { SessionExpiredContext } from "../context/SessionExpiredContext";
import { useParentSession } from "../hooks/gate/useParentSession";
import { BurstsScreen } from "../screens/parent/BurstsScreen";
import { LicencesScreen } from "../screens/parent/LicencesScreen";
import { LicenceTextScreen } from "../screens/parent/LicenceTextScreen";
import { ManageMediaScreen } from "../screens/parent/ManageMediaScreen";
import { NotesScreen } from "../screens/parent/NotesScreen";
import { ParentHomeScreen } from "../screens/parent/ParentHomeScreen";
import { PinScreen } from "../screens/parent/PinScreen";
import { PinSetupScreen } from "../screens/parent/PinSetupScreen";
import { PrivacyScreen } from "../screens/parent/PrivacyScreen";
import { RecentlyRemovedScreen } from "../screens/parent/RecentlyRemovedScreen";
import { SoundsScreen } from "../screens/parent/SoundsScreen";
import { StorageScreen } from "../screens/parent/StorageScreen";
import { SupportScreen } from "../screens/parent/SupportScreen";
import { TurnTimerScreen } from "../screens/parent/TurnTimerScreen";
import { UsageSharingScreen } from "../screens/parent/UsageSharingScreen";
import { styles } from "./ParentNavigator.styles";

const Stack = createNativeStackNavigator();

// From iOS 26 the back swipe starts anywhere by default, where it competes with sliders and pagers.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function ParentStack() {
  const animation = useMotion("slide_from_right", "fade");

  return (
    <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, animation }}>
      <Stack.Screen name="ParentHome" component={ParentHomeScreen} />
      <Stack.Screen name="ManageMedia" component={ManageMediaScreen} />
      <Stack.Screen name="Bursts" component={BurstsScreen} />
      <Stack.Screen name="Storage" component={StorageScreen} />
      <Stack.Screen name="RecentlyRemoved" component={RecentlyRemovedScreen} />
      <Stack.Screen name="TurnTimer" component={TurnTimerScreen} />
      <Stack.Screen name="Sounds" component={SoundsScreen} />
      <Stack.Screen name="Pin" component={PinScreen} />
      <Stack.Screen name="PinSetup" component={PinSetupScreen} />
      <Stack.Screen name="UsageSharing" component={UsageSharingScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Support" component={SupportScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen name="LicenceText" component={LicenceTextScreen} />
      <Stack.Screen name="Notes" component={NotesScreen} />
    </Stack.Navigator>
  );
}

/**
 * No parent screen is mounted until the gate is passed. When the session expires, the gate covers
 * the screens without unmounting them, which keeps a selection, a draft or a running export.
 */
export function ParentNavigator({ navigation }) {
  const { status, startSession } = useParentSession();
  const isExpired = status === "expired";
  const leaveParentArea = () => navigation.goBack();

  if (status === "notStarted") {
    return <Gate purpose="parentArea" onUnlock={startSession} onClose={leaveParentArea} />;
  }

  return (
    <>
      <Animated.View
        aria-hidden={isExpired}
        style={[styles.stack, isExpired && styles.coveredStack, fadeIn]}
      >
        <SessionExpiredContext value={isExpired}>
          <ParentStack />
        </SessionExpiredContext>
      </Animated.View>
      {isExpired && (
        <View style={styles.gate}>
          <Gate purpose="expiredSession" onUnlock={startSession} onClose={leaveParentArea} />
        </View>
      )}
    </>
  );
}
