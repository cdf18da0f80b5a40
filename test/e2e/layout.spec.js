import { SCREEN_SIZES } from "../screenshots/screenSizes";
import { openScreenState, SCREEN_STATES } from "../screenshots/screenStates";
import { expect, test } from "./support";
import { findLayoutViolations } from "./support/layoutViolations";

// Covers the resize event, the onLayout callbacks and the render that follows them.
const RELAYOUT_MS = 150;

// Without the looping animations, the checks take about 40% less CPU time.
test.use({ reducedMotion: "reduce" });

for (const state of SCREEN_STATES) {
  test(
    `${state.name} meets the layout rules at every size`,
    { tag: `@${state.area}` },
    async ({ page }) => {
      await openScreenState(page, state);

      for (const { name, viewport } of SCREEN_SIZES) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(RELAYOUT_MS);
        await expect.soft
          .poll(() => findLayoutViolations(page, state.audience), {
            message: `layout violations at ${name}`,
            timeout: 5000,
          })
          .toEqual([]);
      }
    },
  );
}
