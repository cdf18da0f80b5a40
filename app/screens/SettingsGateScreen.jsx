import { Screen } from "../components/common/Screen";

export function SettingsGateScreen() {
  return <Screen />;
}
