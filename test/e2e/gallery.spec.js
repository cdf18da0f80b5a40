import { drag, expect, openApp, pinch, restFinger, tapControl, test } from "./support";
import { openViewer } from "./support/gallery";

const SCREEN_WIDTH = 390;
const SCREEN_CENTER = { x: 195, y: 422 };

async function getZoomScale(page) {
  const { width } = await page.getByTestId("media-page").first().boundingBox();
  return width / SCREEN_WIDTH;
}

test.use({ reducedMotion: "no-preference" });

test.describe("the Viewer", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { items: 2 });
    await openViewer(page);
  });

  test("pages on a swipe", async ({ page }) => {
    await drag(page, { x: 360, y: 422 }, { x: 30, y: 422 });

    await expect(page.getByLabel("Photo 2 of 2")).toBeVisible();
  });

  test("pages on a tap on the next item's thumbnail", async ({ page }) => {
    await tapControl(page, "Next");

    await expect(page.getByLabel("Photo 2 of 2")).toBeVisible();
  });

  test("zooms on a double tap", async ({ page }) => {
    await page.mouse.dblclick(SCREEN_CENTER.x, SCREEN_CENTER.y);

    await expect.poll(() => getZoomScale(page)).toBeCloseTo(4);
  });

  test("zooms without paging when a pinch drifts sideways", async ({ page }) => {
    await pinch(page, { x: 330, y: 422 }, { fromDistance: 40, toDistance: 200, driftX: -220 });

    await expect.poll(() => getZoomScale(page)).toBeGreaterThan(1.5);
    await expect(page.getByLabel("Photo 1 of 2")).toBeVisible();
  });
});

test("a resting finger does not exit the slideshow", async ({ page }) => {
  await openApp(page, { items: 2 });
  await tapControl(page, "Gallery");
  await tapControl(page, "Slideshow");
  await expect(page.getByTestId("slideshow")).toBeVisible();

  const finger = await restFinger(page, SCREEN_CENTER);
  await page.waitForTimeout(800);
  await finger.release();
  await page.waitForTimeout(300);

  await expect(page.getByTestId("slideshow")).toBeVisible();
});
