import { expect } from "@playwright/test";
import { tapControl } from "./controls";

/** From the Camera, opens the Viewer on the tile at `tileIndex`. */
export async function openViewer(page, tileIndex = 0) {
  await tapControl(page, "Gallery");
  await tapControl(page, page.getByTestId("media-tile").nth(tileIndex));
  await expect(page.getByTestId("viewer-pages")).toHaveCSS("opacity", "1");
}
