import {
  drag,
  expect,
  getCenter,
  getDeviceEvents,
  longPress,
  openApp,
  tapControl,
  tapControls,
  test,
} from "./support";
import { openParentArea } from "./support/parentArea";
import { getSelectableTiles, tapTiles } from "./support/parentMedia";

test("a parent passes the gate, then saves, deletes and restores items", async ({ page }) => {
  const tiles = getSelectableTiles(page);
  await openApp(page, { items: 4 });
  await openParentArea(page, "Manage media");

  await test.step("save", async () => {
    await tapTiles(page, 0, 2);
    await tapControl(page, "Save to Photos");
    await tapControl(page, "Allow");
    await tapControl(page, "Done");

    expect(await getDeviceEvents(page, "photoLibrary")).toHaveLength(2);
    await expect(tiles.filter({ hasText: "Saved" })).toHaveCount(2);
  });

  await test.step("delete", async () => {
    await tapTiles(page, 0, 2);
    await tapControl(page, "Delete");
    await tapControl(page, "Delete 2 items");

    await expect(tiles).toHaveCount(2);
  });

  await test.step("restore", async () => {
    await tapControls(page, "Back", "Recently removed", "Select all", "Restore");
    await expect(page.getByText("Nothing removed recently")).toBeVisible();
    await tapControl(page, "Back");
    await tapControl(page, "Manage media");

    await expect(tiles).toHaveCount(4);
  });
});

test("a long press previews a tile without selecting it", async ({ page }) => {
  await openApp(page, { items: 4 });
  await openParentArea(page, "Manage media");

  await longPress(page, getSelectableTiles(page).nth(1), page.getByText("2 of 4"));

  await expect(page.getByRole("checkbox", { name: "Select", exact: true })).not.toBeChecked();
});

test("dragging the budget slider to its start selects 250 MB", async ({ page }) => {
  const slider = page.getByRole("slider", { name: "Storage budget" });
  await openApp(page, { settings: { budgetBytes: 3_000_000_000 } });
  await openParentArea(page, "Storage and cleanup");
  const thumbCenter = await getCenter(slider.locator("[aria-hidden]").first());

  await drag(page, thumbCenter, { ...thumbCenter, x: 20 });

  await expect(slider).toHaveAttribute("aria-valuetext", /^250\sMB$/);
});
