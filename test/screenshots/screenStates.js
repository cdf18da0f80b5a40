import { readdirSync } from "node:fs";
import path from "node:path";
import { openApp } from "../e2e/support";

const STATES_DIRECTORY = path.join(__dirname, "states");

// Longer than the app's slowest transition.
const TRANSITION_MS = 450;

/** Every state that a file in states/ declares, with that file's name as its `area`. */
export const SCREEN_STATES = readdirSync(STATES_DIRECTORY).flatMap((fileName) => {
  const { states } = require(path.join(STATES_DIRECTORY, fileName));
  return states.map((state) => ({ ...state, area: path.parse(fileName).name }));
});

export async function openScreenState(page, { scenario, prepare }) {
  await openApp(page, scenario);
  await prepare?.(page);
  await page.waitForFunction(
    () =>
      document.fonts.status === "loaded" &&
      [...document.images].every((image) => image.complete || image.loading === "lazy"),
  );
  await page.waitForTimeout(TRANSITION_MS);
}
