import {
  drag,
  expect,
  getControls,
  getDeviceEvents,
  openApp,
  reloadApp,
  tapControl,
  test,
  updateScenario,
  waitForCamera,
} from "./support";

function readStoredItems(page) {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith("media:"))
      .flatMap(([, json]) => JSON.parse(json)),
  );
}

test.describe("scenario parameters", () => {
  test("a seed stores one record for each item", async ({ page }) => {
    await openApp(page, { items: 20, removed: 3, burst: 5 });

    expect(await readStoredItems(page)).toHaveLength(28);
  });

  test("a reload does not reapply the seed", async ({ page }) => {
    await openApp(page, { settings: { timerSec: 3 } });
    await page.evaluate(() => localStorage.setItem("settings", '{"timerSec":10}'));

    await reloadApp(page);

    expect(await page.evaluate(() => JSON.parse(localStorage.settings).timerSec)).toBe(10);
  });

  test("reset erases the stored items", async ({ page }) => {
    await openApp(page, { items: 5 });

    await openApp(page, { reset: true });

    expect(await readStoredItems(page)).toHaveLength(0);
  });

  test("a live change is written to the URL", async ({ page }) => {
    await openApp(page);

    await updateScenario(page, { freeMb: 150 });

    await expect(page).toHaveURL(/freeMb=150/);
  });

  test("an invalid value shows an error that names the parameter", async ({ page }) => {
    await page.goto("/?rotation=45");

    await expect(page.getByText('Scenario parameter "rotation"')).toBeVisible();
  });
});

test.describe("stand-ins", () => {
  test("a photo has the scenario's size and orientation", async ({ page }) => {
    await openApp(page, { megapixels: 12, rotation: 90 });

    await tapControl(page, "Take photo");

    await expect
      .poll(() => readStoredItems(page))
      .toMatchObject([{ widthPx: 4000, heightPx: 3000 }]);
  });

  test("a photo's thumbnail decodes after a reload", async ({ page }) => {
    const thumbnail = getControls(page, "Gallery").locator("img[src^='blob:']");
    await openApp(page);
    await tapControl(page, "Take photo");
    await thumbnail.waitFor();

    await reloadApp(page);

    await expect(thumbnail).not.toHaveJSProperty("naturalWidth", 0);
  });

  test("the permission prompt stores the answer", async ({ page }) => {
    await openApp(page, { microphonePermission: "undetermined" });
    await waitForCamera(page);
    await tapControl(page, "Video mode");

    await tapControl(page, "Don’t Allow");

    await expect(page).toHaveURL(/microphonePermission=denied/);
  });
});

test.describe("scrolling a list of controls", () => {
  const FROM = { x: 195, y: 600 };
  const TO = { x: 195, y: 300 };

  const getScrollOffset = (page) =>
    page
      .locator("div")
      .evaluateAll((elements) => Math.max(...elements.map((element) => element.scrollTop)));

  test.beforeEach(async ({ page }) => {
    await openApp(page, { items: 60 });
    await tapControl(page, "Gallery");
    await getControls(page, /^Photo/)
      .first()
      .waitFor();
  });

  test("a touch drag scrolls", async ({ page }) => {
    await drag(page, FROM, TO);

    await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(200);
  });

  test("a mouse drag scrolls without pressing a control", async ({ page }) => {
    const earlierHaptics = await getDeviceEvents(page, "haptic");

    await page.mouse.move(FROM.x, FROM.y);
    await page.mouse.down();
    await page.mouse.move(TO.x, TO.y, { steps: 10 });
    await page.mouse.up();

    expect(await getScrollOffset(page)).toBeGreaterThan(200);
    expect(await getDeviceEvents(page, "haptic")).toEqual(earlierHaptics);
  });
});

test.describe("wide window", () => {
  test.use({ viewport: { width: 1280, height: 720 } });

  const getAppBody = (page) => page.frameLocator("iframe").locator("body[data-launched]");

  test.beforeEach(async ({ page }) => {
    await page.goto("/");
    await getAppBody(page).waitFor();
  });

  test("the framed app has a phone's viewport", async ({ page }) => {
    const viewport = await getAppBody(page).evaluate(() => [innerWidth, innerHeight]);

    expect(viewport).toEqual([390, 844]);
  });

  test("a permission change in the panel reaches the running app", async ({ page }) => {
    const cameraPreview = getAppBody(page).getByTestId("camera-preview");
    await cameraPreview.waitFor();

    await page.getByRole("radiogroup", { name: "Camera" }).getByLabel("Denied").check();

    await expect(cameraPreview).toBeHidden();
  });

  test("the panel relaunches the app with a seeded gallery", async ({ page }) => {
    await page.getByRole("radio", { name: "24 items" }).check();

    await expect.poll(() => readStoredItems(page)).toHaveLength(24);
  });
});
