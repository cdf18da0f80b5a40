import { Screen } from "../components/common/Screen";

export function CameraScreen() {
  return <Screen />;
}
