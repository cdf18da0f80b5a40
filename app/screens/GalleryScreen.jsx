import { Screen } from "../components/common/Screen";

export function GalleryScreen() {
  return <Screen />;
}
