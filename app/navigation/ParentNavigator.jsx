import { Screen } from "../components/common/Screen";

export function ParentNavigator() {
  return <Screen />;
}
