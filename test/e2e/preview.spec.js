import { expect, openApp, reloadApp, test, updateScenario } from "./support";

function countStoredItems(page) {
  return page.evaluate(
    () =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith("media:"))
        .flatMap(([, json]) => JSON.parse(json)).length,
  );
}

test.describe("scenario parameters", () => {
  test("a seed stores one record for each item", async ({ page }) => {
    await openApp(page, { items: 20, removed: 3, burst: 5 });

    expect(await countStoredItems(page)).toBe(28);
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

    expect(await countStoredItems(page)).toBe(0);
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

  test("the panel changes the scenario of the framed app", async ({ page }) => {
    await page.getByRole("radio", { name: "Offline" }).check();

    expect(await getAppBody(page).evaluate(() => location.search)).toContain("offline=true");
  });

  test("the panel relaunches the app with a seeded gallery", async ({ page }) => {
    await page.getByRole("radio", { name: "24 items" }).check();

    await expect.poll(() => countStoredItems(page)).toBe(24);
  });
});
