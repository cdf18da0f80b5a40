import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { fadeIn, useMotion } from "../components/common/animations";
import { Gate } from "../components/gate/Gate";
import { SessionExpiredContext } from "../context/SessionExpiredContext";
import { useParentSession } from "../hooks/gate/useParentSession";
import { BurstsScreen } from "../screens/parent/BurstsScreen";
import { ManageMediaScreen } from "../screens/parent/ManageMediaScreen";
import { ParentHomeScreen } from "../screens/parent/ParentHomeScreen";
import { RecentlyRemovedScreen } from "../screens/parent/RecentlyRemovedScreen";
import { StorageScreen } from "../screens/parent/StorageScreen";
import { styles } from "./ParentNavigator.styles";

const Stack = createNativeStackNavigator();

function ParentStack() {
  const animation = useMotion("slide_from_right", "fade");

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="ParentHome" component={ParentHomeScreen} />
      <Stack.Screen name="ManageMedia" component={ManageMediaScreen} />
      <Stack.Screen name="Bursts" component={BurstsScreen} />
      <Stack.Screen name="Storage" component={StorageScreen} />
      <Stack.Screen name="RecentlyRemoved" component={RecentlyRemovedScreen} />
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
