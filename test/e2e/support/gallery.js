import { expect } from "@playwright/test";
import { tapControl } from "./controls";

/** From the Gallery, opens the Viewer on the tile at `tileIndex`. */
export async function openTile(page, tileIndex) {
  await tapControl(page, page.getByTestId("media-tile").nth(tileIndex));
  await expect(page.getByTestId("viewer-pages")).toHaveCSS("opacity", "1");
}

/** From the Camera, opens the Viewer on the newest item. */
export async function openViewer(page) {
  await tapControl(page, "Gallery");
  await openTile(page, 0);
}
