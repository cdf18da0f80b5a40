import { Screen } from "../components/common/Screen";

export function SlideshowScreen() {
  return <Screen />;
}
