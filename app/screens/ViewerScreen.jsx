import { Screen } from "../components/common/Screen";

export function ViewerScreen() {
  return <Screen />;
}
