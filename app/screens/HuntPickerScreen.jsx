import { Screen } from "../components/common/Screen";

export function HuntPickerScreen() {
  return <Screen />;
}
