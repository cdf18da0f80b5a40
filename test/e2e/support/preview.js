import { serializeScenario } from "../../../dev/scenario/scenarioSchema";

const TEST_SCENARIO = { frame: false, insets: true, scene: "dogs" };
const LAUNCH_TIMEOUT_MS = 60_000;

async function waitForLaunch(page) {
  await page.waitForFunction(
    () => {
      const { launched, launchError } = document.body.dataset;
      if (launchError) throw new Error(launchError);
      if (!window.preview) throw new Error("The bundle did not run. See the bundler's output.");
      return launched !== undefined;
    },
    undefined,
    { timeout: LAUNCH_TIMEOUT_MS },
  );
}

/** Opens the app with the parameters in `scenario`, and waits until its splash screen hides. */
export async function openApp(page, scenario = {}) {
  await page.goto(`/${serializeScenario({ ...TEST_SCENARIO, ...scenario })}`);
  await waitForLaunch(page);
}

/** Restarts the app. Stored data and live scenario changes persist. */
export async function reloadApp(page) {
  await page.reload();
  await waitForLaunch(page);
}

export function updateScenario(page, changes) {
  return page.evaluate((changes) => window.preview.updateScenario(changes), changes);
}

/** Presses Android's Back button. */
export function pressBack(page) {
  return page.evaluate(() => window.preview.pressBack());
}

/** Resolves with the detail text of each device event of `type`, oldest first. */
export function getDeviceEvents(page, type) {
  return page.evaluate((type) => window.preview.getDeviceEvents(type), type);
}

/** Waits until the camera can capture. */
export function waitForCamera(page) {
  return page.locator("[data-testid=camera-preview][data-ready=true]").waitFor();
}
