import { Screen } from "../components/common/Screen";

export function HuntCardScreen() {
  return <Screen />;
}
