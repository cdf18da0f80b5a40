import { Gate } from "../components/gate/Gate";
import { useServices } from "../context/AppContext";
import { logError } from "../utils/logError";

/** Guards the link to the system settings, then returns to the screen that asked for it. */
export function SettingsGateScreen({ navigation }) {
  const { system } = useServices();

  function openSettings() {
    navigation.goBack();
    system.openSettings().catch(logError);
  }

  return (
    <Gate purpose="systemSettings" onUnlock={openSettings} onClose={() => navigation.goBack()} />
  );
}
