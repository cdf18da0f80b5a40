import { readdirSync } from "node:fs";
import path from "node:path";
import { openApp, test } from "../e2e/support";

const FLOWS_DIRECTORY = path.join(__dirname, "flows");

// Longer than the app's slowest transition.
const TRANSITION_MS = 450;

/** Every flow that a file in flows/ declares, with the file's `audience` and its name as `area`. */
export const SCREEN_FLOWS = readdirSync(FLOWS_DIRECTORY).flatMap((fileName) => {
  const { flows, audience } = require(path.join(FLOWS_DIRECTORY, fileName));
  return flows.map((flow) => ({ ...flow, audience, area: path.parse(fileName).name }));
});

async function waitForScreen(page) {
  await page.waitForFunction(
    () =>
      document.fonts.status === "loaded" &&
      [...document.images].every((image) => image.complete || image.loading === "lazy"),
  );
  await page.waitForTimeout(TRANSITION_MS);
}

/** Launches the app once, and awaits `onState(stateName)` in each state that `flow` reaches. */
export async function runScreenFlow(page, flow, onState) {
  await openApp(page, flow.scenario);
  await flow.run(page, (stateName) =>
    test.step(stateName, async () => {
      await waitForScreen(page);
      await onState(`${flow.area}-${stateName}`);
    }),
  );
}
