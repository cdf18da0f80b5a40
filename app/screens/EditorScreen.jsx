import { Screen } from "../components/common/Screen";

export function EditorScreen() {
  return <Screen />;
}
