import path from "node:path";
import { test } from "../e2e/support";
import { openScreenState, SCREEN_STATES } from "./screenStates";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");

for (const state of SCREEN_STATES) {
  test(state.name, { tag: `@${state.area}` }, async ({ page }, { project }) => {
    await openScreenState(page, state);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${state.name}.png`) });
  });
}
