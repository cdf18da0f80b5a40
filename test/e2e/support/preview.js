import { parseScenario, serializeScenario } from "../../../dev/scenario/scenarioSchema";

const TEST_SCENARIO = { frame: false, insets: true, scene: "dogs" };
const LAUNCH_TIMEOUT_MS = 60_000;

function waitForLaunch(page) {
  return page.locator("body[data-launched]").waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

/** Opens the app with the parameters in `scenario`, and waits until its splash screen hides. */
export async function openApp(page, scenario = {}) {
  const query = serializeScenario({ ...TEST_SCENARIO, ...scenario });
  // An invalid value throws here, instead of causing a launch timeout.
  parseScenario(query);
  await page.goto(`/${query}`);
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
