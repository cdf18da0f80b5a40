import { fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { advanceTime, press, runAndSettle } from "./renderApp";

const TRANSITION_MS = 300;

export function getTiles() {
  return screen.queryAllByTestId("media-tile");
}

/** Returns the URIs of the images from the media directory that are mounted under `element`. */
export function getMediaImageUris(element = screen.root) {
  const uris = element.findAllByType(Image).map((image) => image.props.source.uri);
  return uris.filter((uri) => uri.includes("/Documents/media/"));
}

/** From the Camera, opens the Viewer on the tile at `tileIndex` of the tab named `tabName`. */
export async function openViewer({ tileIndex = 0, tabName = "All" } = {}) {
  await press("Gallery");
  await press(tabName);
  await press(getTiles()[tileIndex]);
  await advanceTime(TRANSITION_MS);
}

export async function closeViewer() {
  await press("Back");
  await advanceTime(TRANSITION_MS);
}

/** Turns the Viewer's page. `actionName` is "next" or "previous". */
export async function showAdjacentItem(actionName) {
  const pager = screen.getByLabelText(/^(Photo|Video) \d+ of \d+$/);
  await runAndSettle(() =>
    fireEvent(pager, "accessibilityAction", { nativeEvent: { actionName } }),
  );
  await advanceTime(TRANSITION_MS);
}
