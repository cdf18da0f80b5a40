import { runScreenFlow, SCREEN_FLOWS } from "../screenshots/screenFlows";
import { SCREEN_SIZES } from "../screenshots/screenSizes";
import { expect, test } from "./support";
import { findLayoutViolations } from "./support/layoutViolations";

// Covers the resize event, the onLayout callbacks and the render that follows them.
const RELAYOUT_MS = 150;

for (const flow of SCREEN_FLOWS) {
  test(
    `${flow.name}: each state meets the layout rules at every size`,
    { tag: `@${flow.area}` },
    async ({ page }) => {
      await runScreenFlow(page, flow, async (stateName) => {
        for (const { name, viewport } of SCREEN_SIZES) {
          await page.setViewportSize(viewport);
          await page.waitForTimeout(RELAYOUT_MS);
          await expect.soft
            .poll(() => findLayoutViolations(page, flow.audience), {
              message: `layout violations of ${stateName} at ${name}`,
              timeout: 5000,
            })
            .toEqual([]);
        }
      });
    },
  );
}
